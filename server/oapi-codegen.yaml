package: api
output: internal/httpapi/api/api.gen.go
generate:
  models: true
  fiber-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # The strict server buffers bodies, so operations that stream are written by hand.
  exclude-tags: [manual]
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    number:
      default: {type: float64}
