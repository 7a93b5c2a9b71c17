-- +goose Up
CREATE TABLE IF NOT EXISTS sites (
  id BINARY(36) NOT NULL PRIMARY KEY,
  workspace_id BINARY(36) NOT NULL,
  name VARCHAR(80) NOT NULL,
  code VARCHAR(10) NOT NULL,
  city VARCHAR(80) NULL,
  active BOOLEAN NOT NULL,
  updated_by BINARY(36) NOT NULL,
  version INT NOT NULL,
  CONSTRAINT sites_workspace FOREIGN KEY (workspace_id) REFERENCES workspaces (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS contracts (
  id BINARY(36) NOT NULL PRIMARY KEY,
  workspace_id BINARY(36) NOT NULL,
  title VARCHAR(80) NOT NULL,
  vendor VARCHAR(80) NOT NULL,
  contract_no VARCHAR(80) NOT NULL,
  start_date DATE NOT NULL,
  end_date DATE NULL,
  monthly_cost DECIMAL(11, 2) NULL,
  currency CHAR(3) NOT NULL,
  updated_by BINARY(36) NOT NULL,
  version INT NOT NULL,
  CONSTRAINT contracts_workspace FOREIGN KEY (workspace_id) REFERENCES workspaces (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS categories (
  id BINARY(36) NOT NULL PRIMARY KEY,
  workspace_id BINARY(36) NOT NULL,
  name VARCHAR(80) NOT NULL,
  kind ENUM('ticket', 'asset') NOT NULL,
  updated_by BINARY(36) NOT NULL,
  version INT NOT NULL,
  CONSTRAINT categories_workspace FOREIGN KEY (workspace_id) REFERENCES workspaces (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS templates (
  id BINARY(36) NOT NULL PRIMARY KEY,
  workspace_id BINARY(36) NOT NULL,
  name VARCHAR(80) NOT NULL,
  title VARCHAR(120) NOT NULL,
  description TEXT NOT NULL,
  category_id BINARY(36) NULL,
  priority ENUM('low', 'normal', 'high', 'critical') NOT NULL,
  updated_by BINARY(36) NOT NULL,
  version INT NOT NULL,
  CONSTRAINT templates_workspace FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  CONSTRAINT templates_category FOREIGN KEY (category_id) REFERENCES categories (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

-- The filters have no foreign keys, because a saved query does not block a delete.
CREATE TABLE IF NOT EXISTS saved_queries (
  id BINARY(36) NOT NULL PRIMARY KEY,
  workspace_id BINARY(36) NOT NULL,
  owner_id BINARY(36) NOT NULL,
  name VARCHAR(80) NOT NULL,
  text VARCHAR(200) NULL,
  statuses VARCHAR(64) NULL,
  priorities VARCHAR(64) NULL,
  assignee_id BINARY(36) NULL,
  unassigned BOOLEAN NOT NULL,
  category_id BINARY(36) NULL,
  site_id BINARY(36) NULL,
  asset_id BINARY(36) NULL,
  from_date DATE NULL,
  to_date DATE NULL,
  updated_by BINARY(36) NOT NULL,
  version INT NOT NULL,
  CONSTRAINT saved_queries_owner FOREIGN KEY (workspace_id, owner_id) REFERENCES members (workspace_id, user_id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
