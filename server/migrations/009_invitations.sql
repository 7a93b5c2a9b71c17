-- +goose Up
CREATE TABLE IF NOT EXISTS invitations (
  id BINARY(36) NOT NULL PRIMARY KEY,
  workspace_id BINARY(36) NOT NULL,
  email VARBINARY(1016) NOT NULL,
  role ENUM('owner', 'admin') NOT NULL,
  inviter_id BINARY(36) NOT NULL,
  created_at DATETIME(6) NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  UNIQUE KEY invitations_email (email, workspace_id),
  CONSTRAINT invitations_workspace FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  CONSTRAINT invitations_inviter FOREIGN KEY (inviter_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
