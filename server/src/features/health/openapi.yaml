paths:
  /health:
    get:
      operationId: getHealth
      summary: Report whether the server can reach its database.
      security: []
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, const: ok }
