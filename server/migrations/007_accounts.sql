-- +goose Up
CREATE TABLE IF NOT EXISTS passwords (
  user_id BINARY(36) NOT NULL PRIMARY KEY,
  hash VARCHAR(255) NOT NULL,
  CONSTRAINT passwords_user FOREIGN KEY (user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS company_identities (
  issuer VARBINARY(512) NOT NULL,
  subject VARBINARY(255) NOT NULL,
  user_id BINARY(36) NOT NULL,
  PRIMARY KEY (issuer, subject),
  CONSTRAINT company_identities_user FOREIGN KEY (user_id) REFERENCES users (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS email_codes (
  email VARBINARY(1016) NOT NULL PRIMARY KEY,
  code_hash BINARY(32) NOT NULL,
  expires_at DATETIME(6) NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS attempt_counters (
  key_hash BINARY(32) NOT NULL PRIMARY KEY,
  attempt_count INT NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  KEY attempt_counters_expiry (expires_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
