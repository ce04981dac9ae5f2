version: '2'

run:
  build-tags:
    - integration

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errname
    - errorlint
    - gocritic
    - gosec
    - intrange
    - misspell
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - testifylint
    - unconvert
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files:
            - '**/backend/cmd/server/**'
            - '!$test'
          deny:
            - pkg: tidystar/backend/dev
              desc: the production server must not import stand-ins
    misspell:
      locale: US
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    generated: strict
    presets:
      - comments
      - common-false-positives
      - std-error-handling
    rules:
      - path: _test\.go
        linters:
          - gosec
          - noctx

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - tidystar/backend

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
