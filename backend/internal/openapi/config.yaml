package: openapi
output: openapi.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
  # The WebSocket is served by package realtime, outside the strict server.
  exclude-tags: [realtime]
