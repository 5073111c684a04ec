paths:
  /billing/tier:
    get:
      operationId: getTier
      summary: Get the team's tier.
      x-permission: team:read
      responses:
        '200': &tier
          description: The team's tier.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TierSelection' }
  /billing/purchase:
    post:
      operationId: purchaseTier
      summary: Record an order for the operator to invoice, and apply its tier.
      x-permission: team:own
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TierSelection' }
      responses:
        '200': *tier
  /billing/restore:
    post:
      operationId: restoreTier
      summary: Apply the tier of the team's latest order again.
      x-permission: team:own
      responses:
        '200': *tier
schemas:
  TierSelection:
    type: object
    required: [tier]
    properties:
      tier: { $ref: '#/components/schemas/Tier' }
