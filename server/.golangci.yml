version: '2'

run:
  build-tags: [faults]

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - exhaustruct
    - gocritic
    - misspell
    - nilerr
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    exhaustruct:
      # An omitted nullable field of a response would be sent as a zero value, not as null.
      include: ['^deskrover/server/api\..+']
      exclude: ['.+\.(ErrorBody|FiberServerOptions)$']
  exclusions:
    presets: [std-error-handling]
    rules:
      - linters: [exhaustruct]
        path-except: internal/httpapi/
      - linters: [exhaustruct]
        path: _test\.go

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [deskrover/server]
