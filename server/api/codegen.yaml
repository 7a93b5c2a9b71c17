package: api
output: api.gen.go
generate:
  models: true
  fiber-v3-server: true
  strict-server: true
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  # A WebSocket upgrade needs the Fiber context, which strict handlers do not receive.
  exclude-operation-ids: [connectRealtime]
compatibility:
  always-prefix-enum-values: true
