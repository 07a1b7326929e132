version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - nilerr
    - nolintlint
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - usestdlibvars
  settings:
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^gorm\.DB\.(Save|AutoMigrate)$
          msg: Save overwrites every column, and migrations are SQL files.
    testifylint:
      disable: [float-compare]
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test', '!**/internal/apitest/**']
          deny:
            - { pkg: kaamkaaj/dev, desc: Production code takes stand-ins only as arguments. }
            - { pkg: kaamkaaj/internal/apitest, desc: Only tests use the test harness. }
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt]
