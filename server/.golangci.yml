version: '2'

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bidichk
    - bodyclose
    - copyloopvar
    - durationcheck
    - errorlint
    - gocritic
    - modernize
    - nilerr
    - nolintlint
    - sloglint
    - unconvert
    - usestdlibvars
    - wastedassign
  settings:
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - std-error-handling
    rules:
      # Messages for people may be whole sentences.
      - { linters: [staticcheck], text: ST1005 }

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
