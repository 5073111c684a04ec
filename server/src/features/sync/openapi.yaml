paths:
  /sync:
    get:
      operationId: pullChanges
      summary: Get one page of the records that changed after a cursor.
      x-permission: account:use
      parameters:
        - name: since
          in: query
          description: The cursor of the previous page. Omit it on the first pull.
          allowEmptyValue: true
          schema: { type: string, maxLength: 500 }
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
  /sync/ops:
    post:
      operationId: pushOps
      summary: Apply queued ops in order. Each op is authorized and validated by itself.
      x-permission: account:use
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ops]
              properties:
                ops:
                  type: array
                  maxItems: 200
                  items: { $ref: '#/components/schemas/SyncOp' }
      responses:
        '200':
          description: One result per op.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncResults' }
        '409':
          description: The results up to the first op whose record has changed.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: '#/components/schemas/SyncResults'
                  - type: object
                    required: [error, conflict]
                    properties:
                      error: { $ref: '#/components/schemas/Error' }
schemas:
  SyncRecord:
    type: object
    required: [id, version]
    additionalProperties: true
    properties:
      id: { $ref: '#/components/schemas/Id' }
      version: { type: integer }
  SyncChange:
    type: object
    required: [entity, id, deleted, record]
    properties:
      entity: { type: string }
      id: { $ref: '#/components/schemas/Id' }
      deleted: { type: boolean }
      record:
        oneOf: [{ $ref: '#/components/schemas/SyncRecord' }, { type: 'null' }]
  SyncPage:
    type: object
    required: [cursor, hasMore, reset, changes]
    properties:
      cursor: { type: string }
      hasMore: { type: boolean }
      reset:
        type: boolean
        description: This page starts a snapshot that replaces every record on the device.
      changes:
        type: array
        items: { $ref: '#/components/schemas/SyncChange' }
  SyncOp:
    type: object
    required: [id, entity, entityId, op]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      entity: { type: string, maxLength: 100 }
      entityId: { type: string, maxLength: 100 }
      op: { type: string, maxLength: 100, description: '`create`, `update` or `delete`.' }
      baseVersion: { type: [integer, 'null'] }
      payload: { description: The fields that the entity declares. }
  SyncResults:
    type: object
    required: [results]
    properties:
      results:
        type: array
        items:
          type: object
          required: [id, status]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            status: { type: string, enum: [applied, rejected] }
            version: { type: integer, description: The version that the op produced. }
            record: { $ref: '#/components/schemas/SyncRecord' }
            sideEffects:
              type: array
              description: The other records that the op wrote, such as the post of a review.
              items: { $ref: '#/components/schemas/SyncChange' }
            error: { $ref: '#/components/schemas/Error' }
      deletions:
        type: array
        description: Every record that this request deleted, descendants included.
        items: { $ref: '#/components/schemas/SyncChange' }
      conflict:
        type: object
        required: [id]
        properties:
          id: { $ref: '#/components/schemas/Id' }
          record: { $ref: '#/components/schemas/SyncRecord' }
