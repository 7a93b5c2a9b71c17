-- +goose Up
-- One row per record, holding the revision of its latest change.
CREATE TABLE IF NOT EXISTS changes (
  workspace_id BINARY(36) NOT NULL,
  resource VARCHAR(16) NOT NULL,
  record_id BINARY(36) NOT NULL,
  revision BIGINT NOT NULL,
  deleted BOOLEAN NOT NULL,
  closed_at DATETIME(6) NULL,
  owner_id BINARY(36) NULL,
  PRIMARY KEY (workspace_id, resource, record_id),
  KEY changes_revision (workspace_id, revision, closed_at),
  CONSTRAINT changes_workspace FOREIGN KEY (workspace_id) REFERENCES workspaces (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS idempotency_keys (
  workspace_id BINARY(36) NOT NULL,
  user_id BINARY(36) NOT NULL,
  request_key VARBINARY(128) NOT NULL,
  request_hash BINARY(32) NOT NULL,
  record_id BINARY(36) NULL,
  error_code VARCHAR(32) NULL,
  field_errors TEXT NULL,
  blocking_ticket_ids MEDIUMTEXT NULL,
  created_at DATETIME(6) NOT NULL,
  PRIMARY KEY (workspace_id, user_id, request_key),
  CONSTRAINT idempotency_keys_workspace FOREIGN KEY (workspace_id) REFERENCES workspaces (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
