version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/platform/throttle/queries.sql
    gen:
      go: &go
        out: internal/platform/throttle/store
        package: store
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        omit_sqlc_version: true
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: visibility, go_type: string }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/course/queries
    gen: { go: { <<: *go, out: internal/feature/course/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/settings/queries.sql
    gen: { go: { <<: *go, out: internal/feature/settings/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/member/queries.sql
    gen: { go: { <<: *go, out: internal/feature/member/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/auth/queries.sql
    gen: { go: { <<: *go, out: internal/feature/auth/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/media/queries.sql
    gen: { go: { <<: *go, out: internal/feature/media/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/points/queries.sql
    gen: { go: { <<: *go, out: internal/feature/points/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/notification/queries.sql
    gen: { go: { <<: *go, out: internal/feature/notification/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/access/queries
    gen: { go: { <<: *go, out: internal/feature/access/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/chat/queries
    gen: { go: { <<: *go, out: internal/feature/chat/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/moderation/queries
    gen: { go: { <<: *go, out: internal/feature/moderation/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/feed/queries
    gen: { go: { <<: *go, out: internal/feature/feed/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/task/queries
    gen: { go: { <<: *go, out: internal/feature/task/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/goal/queries
    gen: { go: { <<: *go, out: internal/feature/goal/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/contact/queries
    gen: { go: { <<: *go, out: internal/feature/contact/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/calendar/queries
    gen: { go: { <<: *go, out: internal/feature/calendar/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/board/queries
    gen: { go: { <<: *go, out: internal/feature/board/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/team/queries
    gen: { go: { <<: *go, out: internal/feature/team/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/directory/queries
    gen: { go: { <<: *go, out: internal/feature/directory/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/account/queries
    gen: { go: { <<: *go, out: internal/feature/account/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/audit/queries
    gen: { go: { <<: *go, out: internal/feature/audit/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/roster/queries
    gen: { go: { <<: *go, out: internal/feature/roster/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/invitation/queries
    gen: { go: { <<: *go, out: internal/feature/invitation/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/dashboard/queries
    gen: { go: { <<: *go, out: internal/feature/dashboard/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/push/queries
    gen: { go: { <<: *go, out: internal/feature/push/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/video/queries
    gen: { go: { <<: *go, out: internal/feature/video/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/platform/pairing/queries.sql
    gen: { go: { <<: *go, out: internal/platform/pairing/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/feature/backup/queries
    gen: { go: { <<: *go, out: internal/feature/backup/store } }
