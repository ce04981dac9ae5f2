# The server and its services on one host. docs/deployment.md explains the settings.
name: tidystar

services:
  server:
    build: backend
    restart: unless-stopped
    # Longer than the server's own graceful shutdown.
    stop_grace_period: 40s
    ports:
      # Loopback only: a reverse proxy on the host terminates TLS.
      - 127.0.0.1:8080:8080
      - 127.0.0.1:9090:9090
    environment:
      JWT_SECRET: ${JWT_SECRET:?generate it with openssl rand -hex 32}
      # Connections to a published port come from the network's gateway.
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-172.28.0.1}
      LOG_LEVEL: ${LOG_LEVEL:-info}
      DATABASE_URL: postgres://tidystar:${POSTGRES_PASSWORD}@postgres:5432/tidystar?sslmode=disable
      REDIS_URL: redis://redis:6379/0
      S3_ENDPOINT: http://seaweedfs:8333
      S3_BUCKET: tidystar-photos
      S3_ACCESS_KEY_ID: tidystar
      S3_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY}
      SMTP_HOST: ${SMTP_HOST:?set the host of an SMTP server}
      SMTP_PORT: ${SMTP_PORT:-587}
      SMTP_TLS: ${SMTP_TLS:-starttls}
      SMTP_USERNAME: ${SMTP_USERNAME:-}
      SMTP_PASSWORD: ${SMTP_PASSWORD:-}
      MAIL_FROM: ${MAIL_FROM:?set the sender address of e-mails}
    depends_on:
      postgres:
        condition: service_healthy
      redis:
        condition: service_started
      seaweedfs:
        condition: service_started

  postgres:
    image: postgres:17-alpine
    restart: unless-stopped
    environment:
      POSTGRES_USER: tidystar
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?generate it with openssl rand -hex 32}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the temporary server that initializes the database listens on a Unix socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=tidystar]
      interval: 5s
      retries: 12

  redis:
    image: redis:7-alpine
    restart: unless-stopped
    command: redis-server --appendonly yes
    volumes:
      - redis:/data

  seaweedfs:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    command: >-
      server -dir=/data -ip=seaweedfs -ip.bind=0.0.0.0 -volume.max=100 -master.telemetry=false
      -s3 -s3.port.iceberg=0
    environment:
      AWS_ACCESS_KEY_ID: tidystar
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?generate it with openssl rand -hex 32}
    volumes:
      - seaweedfs:/data

  # For a trial: with SMTP_HOST=mailpit, e-mails are shown on port 8025 and not delivered.
  mailpit:
    image: axllent/mailpit:v1.30.1
    restart: unless-stopped
    command: --disable-version-check --smtp-disable-rdns
    ports:
      - 127.0.0.1:8025:8025

networks:
  default:
    ipam:
      config:
        - subnet: 172.28.0.0/24
          gateway: 172.28.0.1

volumes:
  postgres:
  redis:
  seaweedfs:
