-- +goose Up
CREATE TABLE IF NOT EXISTS sessions (
  id BINARY(36) NOT NULL PRIMARY KEY,
  user_id BINARY(36) NOT NULL,
  token_family_hash BINARY(32) NOT NULL,
  refresh_token_hash BINARY(32) NOT NULL,
  previous_refresh_token_hash BINARY(32) NULL,
  created_at DATETIME(6) NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  UNIQUE KEY sessions_token_family (token_family_hash),
  KEY sessions_expiry (expires_at),
  CONSTRAINT sessions_user FOREIGN KEY (user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS authorization_codes (
  code_hash BINARY(32) NOT NULL PRIMARY KEY,
  user_id BINARY(36) NOT NULL,
  redirect_uri VARBINARY(512) NOT NULL,
  code_challenge BINARY(43) NOT NULL,
  nonce VARBINARY(512) NOT NULL,
  session_id BINARY(36) NULL,
  created_at DATETIME(6) NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  CONSTRAINT authorization_codes_user FOREIGN KEY (user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
