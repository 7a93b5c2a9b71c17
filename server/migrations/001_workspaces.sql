-- +goose Up
CREATE TABLE IF NOT EXISTS users (
  id BINARY(36) NOT NULL PRIMARY KEY,
  email VARBINARY(1016) NOT NULL,
  display_name VARCHAR(255) NOT NULL,
  created_at DATETIME(6) NOT NULL,
  UNIQUE KEY users_email (email)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS workspaces (
  id BINARY(36) NOT NULL PRIMARY KEY,
  name VARCHAR(60) NOT NULL,
  currency CHAR(3) NOT NULL,
  next_ticket_no INT NOT NULL,
  revision BIGINT NOT NULL,
  feed_epoch BINARY(36) NOT NULL,
  created_at DATETIME(6) NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS members (
  workspace_id BINARY(36) NOT NULL,
  user_id BINARY(36) NOT NULL,
  role ENUM('owner', 'admin') NOT NULL,
  joined_at DATETIME(6) NOT NULL,
  removed_at DATETIME(6) NULL,
  PRIMARY KEY (workspace_id, user_id),
  CONSTRAINT members_workspace FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  CONSTRAINT members_user FOREIGN KEY (user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
