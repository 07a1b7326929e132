package: api
output: models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  prefer-skip-optional-pointer-on-container-types: true
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    number:
      default: { type: float64 }
    string:
      formats:
        date: { type: civil.Date, import: kaamkaaj/internal/civil }
        month: { type: civil.Month, import: kaamkaaj/internal/civil }
        time-of-day: { type: civil.TimeOfDay, import: kaamkaaj/internal/civil }
additional-imports:
  - package: kaamkaaj/internal/civil
