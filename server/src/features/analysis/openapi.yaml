paths:
  /analyses/season-comparison:
    post:
      operationId: getSeasonComparison
      summary: Compare the best laps of sessions on one layout with that of the first session.
      description: Refused with `tier_limit` on the free tier, and with `different_track` when a session has no valid lap on the layout.
      x-permission: track:read
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [sessionIds]
              properties:
                sessionIds:
                  type: array
                  minItems: 2
                  maxItems: 50
                  uniqueItems: true
                  items: { type: string, format: uuid }
      responses:
        '200':
          description: One entry per session, in the order of `sessionIds`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SeasonComparison' }
  /analyses/{id}/retry:
    post:
      operationId: retrySummary
      summary: Ask the language model again for a session's failed summary.
      x-permission: track:write
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: The `analysis` record is pending again, or had not failed.
schemas:
  SeasonComparison:
    type: object
    required: [layoutId, sessions]
    properties:
      layoutId: { type: string, format: uuid }
      sessions:
        type: array
        items:
          type: object
          required: [sessionId, bestLapMs, idealLapMs, deviationMs, deltaMs, deltasMs, corners]
          properties:
            sessionId: { type: string, format: uuid }
            bestLapMs: { type: number }
            idealLapMs: { type: number }
            deviationMs: { type: number, nullable: true }
            deltaMs: { type: number, description: Positive is slower than the first session. }
            deltasMs:
              type: array
              description: The delta at even steps from the start line to the finish.
              items: { type: number }
            corners:
              type: array
              items:
                type: object
                required: [id, number, name, deltaMs, minSpeedDeltaKph]
                properties:
                  id: { type: string }
                  number: { type: integer }
                  name: { type: string }
                  deltaMs: { type: number }
                  minSpeedDeltaKph: { type: number }
