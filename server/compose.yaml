# Reads .env and secrets/signing-key.pem; see docs/operations.md.
name: deskrover

services:
  server:
    build: .
    restart: unless-stopped
    stop_grace_period: 40s
    read_only: true
    env_file: .env
    environment:
      DATABASE_DSN: deskrover:${MYSQL_PASSWORD:?}@tcp(mysql:3306)/deskrover
      REDIS_URL: redis://redis:6379
      SIGNING_KEY_FILE: /run/secrets/signing-key
      # The port is published on loopback only, so a request from Docker's networks comes from the host's proxy.
      TRUSTED_PROXIES: 172.16.0.0/12,192.168.0.0/16
    secrets: [signing-key]
    ports: ['127.0.0.1:8080:8080']
    depends_on:
      mysql: {condition: service_healthy}
      redis: {condition: service_started}

  mysql:
    image: mysql:8.4
    restart: unless-stopped
    environment:
      MYSQL_RANDOM_ROOT_PASSWORD: 'yes'
      MYSQL_DATABASE: deskrover
      MYSQL_USER: deskrover
      MYSQL_PASSWORD: ${MYSQL_PASSWORD:?}
    volumes: ['mysql-data:/var/lib/mysql']
    healthcheck:
      test: [CMD, mysqladmin, ping, --host=127.0.0.1]
      interval: 5s
      retries: 30

  redis:
    image: redis:7
    restart: unless-stopped
    command: [redis-server, --save, '']

secrets:
  signing-key:
    file: secrets/signing-key.pem

volumes:
  mysql-data:
