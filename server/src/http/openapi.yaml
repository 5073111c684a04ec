openapi: 3.1.0
info:
  title: Outlap API
  version: 1.2.0
  description: >-
    An operation needs a bearer token unless its `security` is empty, and the caller's role must
    hold the permission that its `x-permission` names. The team is always the token's team.
security:
  - bearerAuth: []
paths: {}
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            type: object
            required: [error]
            properties:
              error: { $ref: '#/components/schemas/Error' }
  schemas:
    Id: { type: string, format: uuid, maxLength: 36 }
    Role: { type: string, enum: [owner, admin, member, sponsor] }
    JobTitle: { type: string, enum: [driver, engineer, spotter, media, none] }
    Tier: { type: string, enum: [free, plus, pro] }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        details: { type: object, additionalProperties: true }
