-- +goose Up
CREATE TABLE IF NOT EXISTS tickets (
  id BINARY(36) NOT NULL PRIMARY KEY,
  workspace_id BINARY(36) NOT NULL,
  number INT NOT NULL,
  title VARCHAR(120) NOT NULL,
  search_text VARBINARY(1440) NOT NULL,
  description TEXT NOT NULL,
  category_id BINARY(36) NULL,
  priority ENUM('low', 'normal', 'high', 'critical') NOT NULL,
  status ENUM('open', 'in_progress', 'closed') NOT NULL,
  site_id BINARY(36) NULL,
  asset_id BINARY(36) NULL,
  deleted_asset_label VARCHAR(160) NULL,
  assignee_id BINARY(36) NULL,
  created_by BINARY(36) NOT NULL,
  created_at DATETIME(6) NOT NULL,
  updated_at DATETIME(6) NOT NULL,
  closed_at DATETIME(6) NULL,
  resolution TEXT NULL,
  cost_total DECIMAL(22, 2) NOT NULL,
  currency CHAR(3) NULL,
  first_image_id BINARY(36) NULL,
  version INT NOT NULL,
  UNIQUE KEY tickets_number (workspace_id, number),
  -- Covers the order and each filter that has no index of its own, so a search reads no table rows.
  -- It descends because MySQL does not evaluate conditions inside an index that it scans backward.
  KEY tickets_list (workspace_id, updated_at DESC, id DESC, status, priority, created_at, number, search_text),
  CONSTRAINT tickets_workspace FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  CONSTRAINT tickets_category FOREIGN KEY (category_id) REFERENCES categories (id),
  CONSTRAINT tickets_site FOREIGN KEY (site_id) REFERENCES sites (id),
  CONSTRAINT tickets_asset FOREIGN KEY (asset_id) REFERENCES assets (id),
  CONSTRAINT tickets_assignee FOREIGN KEY (assignee_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

-- The primary keys of the child tables store a ticket's rows together, in timeline order.
CREATE TABLE IF NOT EXISTS ticket_comments (
  id BINARY(36) NOT NULL,
  ticket_id BINARY(36) NOT NULL,
  author_id BINARY(36) NOT NULL,
  body TEXT NOT NULL,
  created_at DATETIME(6) NOT NULL,
  PRIMARY KEY (ticket_id, created_at, id),
  UNIQUE KEY ticket_comments_id (id),
  CONSTRAINT ticket_comments_ticket FOREIGN KEY (ticket_id) REFERENCES tickets (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS cost_lines (
  id BINARY(36) NOT NULL,
  ticket_id BINARY(36) NOT NULL,
  description VARCHAR(200) NOT NULL,
  quantity DECIMAL(9, 3) NOT NULL,
  unit_price DECIMAL(11, 2) NOT NULL,
  currency CHAR(3) NOT NULL,
  amount DECIMAL(18, 2) NOT NULL,
  created_by BINARY(36) NOT NULL,
  created_at DATETIME(6) NOT NULL,
  PRIMARY KEY (ticket_id, created_at, id),
  UNIQUE KEY cost_lines_id (id),
  CONSTRAINT cost_lines_ticket FOREIGN KEY (ticket_id) REFERENCES tickets (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE IF NOT EXISTS ticket_events (
  id BINARY(36) NOT NULL,
  ticket_id BINARY(36) NOT NULL,
  type VARCHAR(16) NOT NULL,
  actor_id BINARY(36) NOT NULL,
  field VARCHAR(32) NULL,
  old_value TEXT NULL,
  new_value TEXT NULL,
  ticket_version INT NOT NULL,
  created_at DATETIME(6) NOT NULL,
  PRIMARY KEY (ticket_id, created_at, id),
  CONSTRAINT ticket_events_ticket FOREIGN KEY (ticket_id) REFERENCES tickets (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
