-- +goose Up
CREATE TABLE IF NOT EXISTS files (
  id BINARY(36) NOT NULL PRIMARY KEY,
  workspace_id BINARY(36) NOT NULL,
  parent_type ENUM('ticket', 'asset') NOT NULL,
  parent_id BINARY(36) NOT NULL,
  kind ENUM('image', 'attachment', 'document') NOT NULL,
  file_name VARCHAR(255) NOT NULL,
  mime_type VARCHAR(255) NOT NULL,
  size_bytes INT NOT NULL,
  sha256 BINARY(64) NOT NULL,
  chunk_count INT NOT NULL,
  uploaded_by BINARY(36) NOT NULL,
  uploaded_at DATETIME(6) NOT NULL,
  state ENUM('uploading', 'ready') NOT NULL,
  verified BOOLEAN NOT NULL,
  KEY files_parent (parent_id, parent_type, state),
  KEY files_state (state, uploaded_at),
  CONSTRAINT files_workspace FOREIGN KEY (workspace_id) REFERENCES workspaces (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS file_chunks (
  file_id BINARY(36) NOT NULL,
  chunk_index INT NOT NULL,
  data MEDIUMBLOB NOT NULL,
  PRIMARY KEY (file_id, chunk_index),
  CONSTRAINT file_chunks_file FOREIGN KEY (file_id) REFERENCES files (id) ON DELETE CASCADE
) ENGINE = InnoDB;

CREATE TABLE IF NOT EXISTS file_thumbnails (
  file_id BINARY(36) NOT NULL PRIMARY KEY,
  data MEDIUMBLOB NOT NULL,
  CONSTRAINT file_thumbnails_file FOREIGN KEY (file_id) REFERENCES files (id) ON DELETE CASCADE
) ENGINE = InnoDB;
