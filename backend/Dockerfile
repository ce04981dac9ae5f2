FROM golang:1.26-alpine AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /tidystar-server ./cmd/server

# Alpine provides the CA certificates for S3 and SMTP, and wget for the health check.
FROM alpine:3.22
COPY --from=build /tidystar-server /usr/local/bin/tidystar-server
USER nobody
ENV PORT=8080 METRICS_HOST=0.0.0.0
EXPOSE 8080 9090
HEALTHCHECK --interval=10s --timeout=5s --start-period=60s \
  CMD wget --quiet --spider "http://127.0.0.1:$PORT/readyz" || exit 1
ENTRYPOINT ["tidystar-server"]
