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
  include-tags:
    - achievement
    - adjustment
    - auth
    - family
    - feed
    - health
    - review
    - reward
    - stats
    - task
    - today
