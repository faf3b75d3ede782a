openapi: 3.1.0
info:
  title: Sconce remote API
  version: 1.0.0
  description: >-
    Controls one tablet from the local network. Content-Type is ignored, and a
    request body is read as UTF-8 JSON. A numeric field also accepts a decimal
    string, and an integer field is rounded. See remote-api.md for the limits.
servers:
  - url: http://{address}:{port}
    variables:
      address: { default: 192.168.1.50 }
      port: { default: '2323' }
security:
  - bearerToken: []

paths:
  /api/status:
    get:
      operationId: getStatus
      summary: Read the panel's state
      responses: &responses
        '200': { $ref: '#/components/responses/Status' }
        '400': &badRequest { $ref: '#/components/responses/BadRequest' }
        '401': &unauthorized { $ref: '#/components/responses/Unauthorized' }
        '403': &proRequired { $ref: '#/components/responses/ProRequired' }
        '429': &blocked { $ref: '#/components/responses/Blocked' }
        default: &otherError { $ref: '#/components/responses/OtherError' }
  /api/reload:
    post:
      operationId: reloadPage
      summary: Load the page again
      responses: *responses
  /api/url:
    post:
      operationId: setUrl
      summary: Save a new page, or show one for a limited time
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [url]
              additionalProperties: false
              properties:
                url: { $ref: '#/components/schemas/WebAddress' }
                durationSeconds:
                  description: Wakes the panel, shows the page without saving it, then returns.
                  type: integer
                  minimum: 5
                  maximum: 3600
            example: { url: 'http://door.local/live', durationSeconds: 30 }
      responses: *responses
  /api/sleep:
    post:
      operationId: sleepPanel
      summary: Close Settings and show the standby clock
      responses: *responses
  /api/wake:
    post:
      operationId: wakePanel
      summary: Leave standby and restart the idle timeout
      responses: *responses
  /api/brightness:
    post:
      operationId: setBrightness
      summary: Save the brightness
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [level]
              properties:
                level: { type: integer, minimum: 0, maximum: 100 }
            example: { level: 30 }
      responses: *responses
  /api/weather:
    post:
      operationId: setWeather
      summary: Show the weather on the standby clock for 3 hours
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [tempC, condition]
              properties:
                tempC: { type: number, minimum: -90, maximum: 60 }
                condition:
                  description: In any letter case. The names after fog are Home Assistant's.
                  enum:
                    [
                      clear,
                      cloudy,
                      rain,
                      snow,
                      storm,
                      fog,
                      sunny,
                      clear-night,
                      partlycloudy,
                      windy,
                      windy-variant,
                      rainy,
                      pouring,
                      snowy,
                      snowy-rainy,
                      hail,
                      lightning,
                      lightning-rainy,
                      exceptional,
                    ]
            example: { tempC: 18.5, condition: rain }
      responses: *responses
  /api/camera-wake:
    post:
      operationId: setCameraWake
      summary: Forbid or allow camera wake
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [allowed]
              properties:
                allowed:
                  description: With true or null, the toggle on the tablet decides.
                  type: [boolean, 'null']
            example: { allowed: false }
      responses: *responses
  /api/settings:
    get:
      operationId: getSettings
      summary: Read the page, display and wake settings
      responses:
        '200':
          description: Every field. pageUrl has no user name or password.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settings'
                type: object
                minProperties: 11
        '400': *badRequest
        '401': *unauthorized
        '403': *proRequired
        '429': *blocked
        default: *otherError
    post:
      operationId: setSettings
      summary: Save any subset of the settings, all or nothing
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Settings' }
            example: { standbyMinutes: 10, scheduleEnabled: true }
      responses: *responses

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }

  responses:
    Status:
      description: The state after the request. A command's change has been stored.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Status' }
    BadRequest:
      description: The request is malformed, or a field is invalid. Nothing has changed.
      content: &errorContent
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: The token is missing or wrong.
      headers:
        WWW-Authenticate:
          required: true
          schema: { const: Bearer }
      content: *errorContent
    ProRequired:
      description: Sconce Pro is not active.
      content:
        application/json:
          schema:
            const: { error: pro_required }
    Blocked:
      description: The source has sent more than 10 wrong tokens within 60 seconds.
      headers:
        Retry-After:
          required: true
          schema: { type: integer, minimum: 1, maximum: 60 }
      content: *errorContent
    OtherError:
      description: >-
        405 for another method, 413 for a body over 16 KiB, 431 for headers over
        8 KiB, 500 when the change could not be stored, and 503 while the tablet
        cannot read its token.
      content: *errorContent

  schemas:
    Error:
      type: object
      required: [error]
      additionalProperties: false
      properties:
        error: { type: string }
    WebAddress:
      type: string
      maxLength: 4096
      pattern: '^[Hh][Tt][Tt][Pp][Ss]?://'
    PageUrl:
      oneOf:
        - $ref: '#/components/schemas/WebAddress'
        - type: 'null'
    TimeOfDay:
      description: Local time.
      type: string
      pattern: '^([01]\d|2[0-3]):[0-5]\d$'
    Status:
      type: object
      required:
        [
          panelState,
          pageUrl,
          brightness,
          entitlement,
          batteryPercent,
          isCharging,
          cameraWakeAllowed,
          pageError,
          appVersion,
        ]
      additionalProperties: false
      properties:
        panelState: { enum: [loading, showing, offline, standby] }
        pageUrl: { $ref: '#/components/schemas/PageUrl' }
        brightness: { type: integer, minimum: 0, maximum: 100 }
        entitlement: { enum: [free, trial, owned, trialExpired] }
        batteryPercent: { type: [number, 'null'], minimum: 0, maximum: 100 }
        isCharging: { type: boolean }
        cameraWakeAllowed: { type: [boolean, 'null'] }
        pageError:
          oneOf:
            - enum:
                [
                  noNetwork,
                  nameNotFound,
                  refused,
                  timeout,
                  certificate,
                  crash,
                  unknown,
                ]
            - { type: string, pattern: '^http\d{3}$' }
            - type: 'null'
        appVersion: { type: string }
    Settings:
      type: object
      additionalProperties: false
      properties:
        pageUrl: { $ref: '#/components/schemas/PageUrl' }
        idleReturnMinutes: { type: integer, minimum: 0, maximum: 240 }
        refreshMinutes: { type: integer, minimum: 0, maximum: 1440 }
        navigationRestricted: { type: boolean }
        brightness: { type: integer, minimum: 0, maximum: 100 }
        standbyMinutes: { type: integer, minimum: 0, maximum: 240 }
        photoEnabled: { type: boolean }
        temperatureUnit: { enum: [celsius, fahrenheit] }
        scheduleEnabled: { type: boolean }
        scheduleStartTime: { $ref: '#/components/schemas/TimeOfDay' }
        scheduleEndTime: { $ref: '#/components/schemas/TimeOfDay' }
