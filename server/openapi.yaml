openapi: 3.1.0
info:
  title: Seat Ledger API
  version: 1.0.0
  description: |
    Published costs, votes and interests of members of the House of Commons.

    - Money is integer pence and can be negative. A null amount is not published; it is not zero.
    - Dates are calendar dates. A financial year runs from 1 April to 31 March.
    - URLs of this API's own resources are root-relative paths.
    - Errors are RFC 9457 problem documents with a stable `code`.
    - Every response is read from one release. Release data carries an ETag.
servers:
  - url: /

paths:
  /health:
    get:
      operationId: getHealth
      summary: The process is running.
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Problem' }
    head:
      operationId: probeHealth
      summary: The app's reachability probe.
      responses:
        '200': { $ref: '#/components/responses/Health' }
  /health/db:
    get:
      operationId: getDatabaseHealth
      summary: PostgreSQL answers. 503 without details otherwise.
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Problem' }
  /metrics:
    get:
      operationId: getMetrics
      summary: Prometheus metrics. 404 unless METRICS_TOKEN is set; 401 without that bearer token.
      responses:
        '200':
          description: The text exposition format.
          content: { text/plain: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Problem' }
  /config:
    get:
      operationId: getConfig
      summary: Remote flags.
      responses:
        '200':
          description: The flags.
          content: { application/json: { schema: { $ref: '#/components/schemas/Config' } } }
        default: { $ref: '#/components/responses/Problem' }
  /years:
    get:
      operationId: listYears
      summary: Financial years, newest first. Empty before the first import.
      responses:
        '200':
          description: The years.
          content: { application/json: { schema: { $ref: '#/components/schemas/YearList' } } }
        default: { $ref: '#/components/responses/Problem' }
  /sources:
    get:
      operationId: listSources
      summary: The publishers of the data, with dates and licence statements.
      responses:
        '200':
          description: The sources.
          content: { application/json: { schema: { $ref: '#/components/schemas/SourceList' } } }
        default: { $ref: '#/components/responses/Problem' }
  /lookup:
    get:
      operationId: lookUpPostcode
      summary: The memberships of a postcode's seat that overlap the year, oldest first.
      parameters:
        - name: postcode
          in: query
          allowReserved: true
          required: true
          description: A whole postcode, in any case and spacing. Otherwise 400 `invalid_postcode`.
          schema: { type: string, maxLength: 32 }
        - $ref: '#/components/parameters/Year'
      responses:
        '200':
          description: The memberships.
          content: { application/json: { schema: { $ref: '#/components/schemas/Lookup' } } }
        default: { $ref: '#/components/responses/Problem' }
  /members:
    get:
      operationId: getNationalTable
      summary: Every member who sat in the year, by total descending, then by name.
      parameters:
        - $ref: '#/components/parameters/Year'
      responses:
        '200':
          description: The whole table and the national overview.
          content: { application/json: { schema: { $ref: '#/components/schemas/NationalTable' } } }
        default: { $ref: '#/components/responses/Problem' }
  /members/search:
    get:
      operationId: searchMembers
      summary: Up to 20 members by name or constituency, best match first.
      description: |
        Ignores accents, case and apostrophes, and tolerates small typos. Members of other years
        are included with `isMember: false`.
      parameters:
        - name: q
          in: query
          allowReserved: true
          required: true
          schema: { $ref: '#/components/schemas/SearchText' }
        - $ref: '#/components/parameters/Year'
      responses:
        '200':
          description: The matches.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberSearch' } } }
        default: { $ref: '#/components/responses/Problem' }
  /members/{memberId}:
    get:
      operationId: getMemberProfile
      summary: One member in one year. A known member who did not sit is 200 with `isMember` false.
      parameters:
        - $ref: '#/components/parameters/MemberId'
        - $ref: '#/components/parameters/Year'
      responses:
        '200':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberProfile' } } }
        default: { $ref: '#/components/responses/Problem' }
  /members/{memberId}/portrait:
    get:
      operationId: getMemberPortrait
      summary: A square JPEG. Request it through `portraitUrl`.
      parameters:
        - $ref: '#/components/parameters/MemberId'
        - name: v
          in: query
          description: The content hash. A response to the current hash is immutable.
          schema: { type: string, pattern: '^[0-9a-f]{1,64}$' }
      responses:
        '200':
          description: The portrait.
          content: { image/jpeg: {} }
        default: { $ref: '#/components/responses/Problem' }
  /members/{memberId}/trend:
    get:
      operationId: getMemberTrend
      summary: One item for every year with annual totals, oldest first.
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '200':
          description: The trend.
          content: { application/json: { schema: { $ref: '#/components/schemas/Trend' } } }
        default: { $ref: '#/components/responses/Problem' }
  /members/{memberId}/claim-summary:
    get:
      operationId: getClaimSummary
      summary: What a member's claim rows add up to.
      parameters:
        - $ref: '#/components/parameters/MemberId'
        - $ref: '#/components/parameters/Year'
        - $ref: '#/components/parameters/Category'
      responses:
        '200':
          description: The summary.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClaimSummary' } } }
        default: { $ref: '#/components/responses/Problem' }
  /members/{memberId}/claims:
    get:
      operationId: listMemberClaims
      summary: A member's itemised claims, 50 a page.
      parameters:
        - $ref: '#/components/parameters/MemberId'
        - $ref: '#/components/parameters/Year'
        - $ref: '#/components/parameters/ClaimWords'
        - $ref: '#/components/parameters/Category'
        - $ref: '#/components/parameters/CostType'
        - $ref: '#/components/parameters/ClaimStatus'
        - $ref: '#/components/parameters/ClaimSort'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { $ref: '#/components/responses/ClaimPage' }
        default: { $ref: '#/components/responses/Problem' }
  /members/{memberId}/votes:
    get:
      operationId: listMemberVotes
      summary: A member's recorded votes of all dates, newest first, 25 a page.
      parameters:
        - $ref: '#/components/parameters/MemberId'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/VotePage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /members/{memberId}/interests:
    get:
      operationId: listMemberInterests
      summary: A member's entries in the current register.
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '200':
          description: The interests.
          content: { application/json: { schema: { $ref: '#/components/schemas/InterestList' } } }
        default: { $ref: '#/components/responses/Problem' }
  /claims:
    get:
      operationId: searchClaims
      summary: The itemised claims of all members, 50 a page.
      parameters:
        - $ref: '#/components/parameters/Year'
        - $ref: '#/components/parameters/ClaimWords'
        - $ref: '#/components/parameters/Category'
        - $ref: '#/components/parameters/CostType'
        - $ref: '#/components/parameters/ClaimStatus'
        - $ref: '#/components/parameters/ClaimSort'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { $ref: '#/components/responses/ClaimPage' }
        default: { $ref: '#/components/responses/Problem' }
  /claims/csv:
    get:
      operationId: downloadClaims
      summary: Every row of a claim list as CSV, with the source, year and filters in the file.
      parameters:
        - name: memberId
          in: query
          description: Omit for the claims of all members.
          schema: { $ref: '#/components/schemas/MemberId' }
        - $ref: '#/components/parameters/Year'
        - $ref: '#/components/parameters/ClaimWords'
        - $ref: '#/components/parameters/Category'
        - $ref: '#/components/parameters/CostType'
        - $ref: '#/components/parameters/ClaimStatus'
        - $ref: '#/components/parameters/ClaimSort'
      responses:
        '200':
          description: UTF-8 with a byte-order mark and CRLF line ends.
          content: { text/csv: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Problem' }
  /claims/cost-types:
    get:
      operationId: listCostTypes
      summary: The cost types of the year's itemised claims, in alphabetical order.
      parameters:
        - $ref: '#/components/parameters/Year'
        - $ref: '#/components/parameters/Category'
      responses:
        '200':
          description: The values that the `costType` filter can match.
          content: { application/json: { schema: { $ref: '#/components/schemas/CostTypeList' } } }
        default: { $ref: '#/components/responses/Problem' }
  /claims/batch:
    get:
      operationId: getClaims
      summary: Itemised claims by id, in the order requested. An id that no longer exists is omitted.
      parameters:
        - name: ids
          in: query
          required: true
          description: Comma-separated.
          explode: false
          allowReserved: true
          schema:
            type: array
            minItems: 1
            maxItems: 50
            items: { $ref: '#/components/schemas/ClaimId' }
      responses:
        '200':
          description: The claims that exist.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClaimList' } } }
        default: { $ref: '#/components/responses/Problem' }
  /claims/{claimId}:
    get:
      operationId: getClaim
      summary: One itemised claim.
      parameters:
        - name: claimId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/ClaimId' }
      responses:
        '200':
          description: The claim.
          content: { application/json: { schema: { $ref: '#/components/schemas/Claim' } } }
        default: { $ref: '#/components/responses/Problem' }
  /crash-reports:
    post:
      operationId: reportCrash
      summary: Stores a crash of the app. Postcodes and UUIDs in the text are redacted.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CrashReport' } } }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Problem' }
  /entitlement:
    get:
      operationId: getEntitlement
      summary: The install's credit balance
      parameters:
        - $ref: '#/components/parameters/InstallId'
      responses:
        '200':
          description: The balance.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Problem' }
  /purchases:
    post:
      operationId: submitPurchase
      summary: Verify one receipt, credit it once and link it to the install
      description: >-
        Idempotent. Problem codes are `receipt_refused` (422), `purchase_refunded` (422),
        `sandbox_limit_reached` (429) and `store_unavailable` (503).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [installId, store, receipt]
              properties:
                installId: { $ref: '#/components/schemas/InstallId' }
                store: { $ref: '#/components/schemas/Store' }
                receipt: { $ref: '#/components/schemas/Receipt' }
      responses:
        '200':
          description: The balance, and the status of the receipt.
          content:
            application/json:
              schema:
                type: object
                required: [credits, status]
                properties:
                  credits: { type: integer, minimum: 0 }
                  status: { $ref: '#/components/schemas/ReceiptStatus' }
        default: { $ref: '#/components/responses/Problem' }
  /purchases/restore:
    post:
      operationId: restorePurchases
      summary: Submit several receipts; one that fails does not affect the others
      description: Idempotent. Answers `store_unavailable` (503) if the store is not configured.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [installId, store, receipts]
              properties:
                installId: { $ref: '#/components/schemas/InstallId' }
                store: { $ref: '#/components/schemas/Store' }
                receipts:
                  type: array
                  maxItems: 50
                  items: { $ref: '#/components/schemas/Receipt' }
      responses:
        '200':
          description: The balance, and one status per receipt in request order.
          content:
            application/json:
              schema:
                type: object
                required: [credits, statuses]
                properties:
                  credits: { type: integer, minimum: 0 }
                  statuses:
                    type: array
                    items: { $ref: '#/components/schemas/ReceiptStatus' }
        default: { $ref: '#/components/responses/Problem' }
  /purchases/apple-notifications:
    post:
      operationId: receiveAppleNotification
      summary: App Store Server Notifications V2 (refunds and reversed refunds)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [signedPayload]
              properties:
                signedPayload: { type: string, minLength: 1, maxLength: 65536 }
      responses:
        '204':
          description: The notification is recorded, or is of a type that needs no action.
        default: { $ref: '#/components/responses/Problem' }
  /exports:
    get:
      operationId: listExports
      summary: The install's unexpired exports, newest first
      parameters:
        - $ref: '#/components/parameters/InstallId'
      responses:
        '200':
          description: The exports.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Export' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createExport
      summary: Render a draft, store the file and take one credit
      description: >-
        The same draft, logo and format within 24 hours of a charged export is free. Problem codes
        include `no_credits` (402) and `exports_disabled` (503). A failure costs nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [installId, draft, format]
              properties:
                installId: { $ref: '#/components/schemas/InstallId' }
                draft: { $ref: '#/components/schemas/Draft' }
                format: { $ref: '#/components/schemas/ExportFormat' }
                logoBase64:
                  type: [string, 'null']
                  description: A PNG or JPEG file of at most 5 MB.
      responses:
        '200':
          description: The stored export and the balance after it.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: '#/components/schemas/Export'
                  - type: object
                    required: [credits, wasCharged]
                    properties:
                      credits: { type: integer, minimum: 0 }
                      wasCharged: { type: boolean, description: False for a free repeat. }
        default: { $ref: '#/components/responses/Problem' }
  /exports/files/{fileToken}:
    get:
      operationId: getExportFile
      summary: An exported file; the token is its only credential
      parameters:
        - name: fileToken
          in: path
          required: true
          schema: { type: string, pattern: '^[A-Za-z0-9_-]{1,64}$' }
      responses:
        '200':
          description: The file.
          content:
            image/png:
              schema: { type: string, format: binary }
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

components:
  parameters:
    Year:
      name: year
      in: query
      description: Defaults to the year with `isCurrent`. An unknown year is 404 `year_not_found`.
      schema: { $ref: '#/components/schemas/YearId' }
    MemberId:
      name: memberId
      in: path
      required: true
      description: An unknown member is 404 `member_not_found`.
      schema: { $ref: '#/components/schemas/MemberId' }
    Category:
      name: category
      in: query
      description: Omit for all categories.
      schema: { $ref: '#/components/schemas/Category' }
    ClaimWords:
      name: q
      in: query
      description: |
        Every word must match the claim's description or cost type: by prefix or stem, or whole if
        it has one or two characters.
      allowReserved: true
      allowEmptyValue: true
      schema: { $ref: '#/components/schemas/SearchText' }
    CostType:
      name: costType
      in: query
      allowReserved: true
      schema: { $ref: '#/components/schemas/SearchText' }
    ClaimStatus:
      name: status
      in: query
      allowReserved: true
      schema: { $ref: '#/components/schemas/ClaimStatus' }
    ClaimSort:
      name: sort
      in: query
      schema: { $ref: '#/components/schemas/ClaimSort' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the same list. Anything else is 400 `invalid_cursor`.
      schema: { type: string, maxLength: 300 }
    InstallId:
      name: X-Install-Id
      in: header
      required: true
      schema: { $ref: '#/components/schemas/InstallId' }

  responses:
    Problem:
      description: An error.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }
    Health:
      description: Healthy.
      content:
        application/json:
          schema:
            type: object
            required: [status]
            properties:
              status: { type: string, enum: [ok] }
    ClaimPage:
      description: One page.
      content: { application/json: { schema: { $ref: '#/components/schemas/ClaimPage' } } }

  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string, description: The HTTP status phrase. }
        status: { type: integer }
        code:
          type: string
          description: |
            Stable. Any route: `invalid_request` (400), `not_found` (404), `method_not_allowed`
            (405), `payload_too_large` (413), `unsupported_media_type` (415), `rate_limited` (429),
            `internal_error` (500), `database_unavailable` (503). Read routes: `invalid_postcode`,
            `invalid_cursor` (400), `year_not_found`, `member_not_found`, `claim_not_found`,
            `portrait_not_found` (404).
        detail: { type: string }

    YearId: { type: string, pattern: '^\d{4}-\d{2}$', description: For example 2025-26. }
    MemberId: { type: integer, minimum: 1, maximum: 2147483647, description: Parliament's id. }
    ClaimId: { type: string, pattern: '^[A-Za-z0-9_-]{1,64}$' }
    InstallId:
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
      description: A random UUID. It is a bearer credential.
    SearchText: { type: string, maxLength: 100, pattern: '^[^\x00]*$' }
    Date: { type: string, format: date }
    NullableDate: { type: [string, 'null'], format: date }
    Colour: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
    Category: { type: string, enum: [staffing, office, accommodation, travel, other] }
    ClaimStatus: { type: string, enum: [Paid, Part Paid, Not Paid, Repaid] }
    ClaimSort: { type: string, enum: [newest, oldest, largest, smallest], default: newest }
    NextCursor: { type: [string, 'null'], description: Null on the last page. }

    Period:
      type: object
      required: [fromDate, toDate]
      properties:
        fromDate: { $ref: '#/components/schemas/Date' }
        toDate: { $ref: '#/components/schemas/NullableDate', description: Null while it lasts. }
    ByMeasure:
      type: object
      description: One value for the total and each category. Null where nothing is published.
      required: [total, staffing, office, accommodation, travel, other]
      properties:
        total: { type: [integer, 'null'] }
        staffing: { type: [integer, 'null'] }
        office: { type: [integer, 'null'] }
        accommodation: { type: [integer, 'null'] }
        travel: { type: [integer, 'null'] }
        other: { type: [integer, 'null'] }

    Config:
      type: object
      required: [purchasesEnabled, graphicPortraitsEnabled, isSampleData]
      properties:
        purchasesEnabled: { type: boolean }
        graphicPortraitsEnabled: { type: boolean }
        isSampleData: { type: boolean, description: The loaded people and figures are invented. }
    Year:
      type: object
      required:
        [
          id,
          startDate,
          endDate,
          releaseDate,
          hasAnnualTotals,
          isCurrent,
          isElectionYear,
          annualTotalsDueDate,
        ]
      properties:
        id: { $ref: '#/components/schemas/YearId' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        releaseDate:
          { $ref: '#/components/schemas/Date', description: IPSA's latest publication for it. }
        hasAnnualTotals: { type: boolean, description: False for a year in progress. }
        isCurrent: { type: boolean, description: 'The default: the newest with annual totals.' }
        isElectionYear: { type: boolean, description: A general election fell within it. }
        annualTotalsDueDate:
          $ref: '#/components/schemas/NullableDate'
          description: For a year in progress, a date in the month when IPSA usually publishes.
    YearList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Year' } }
    Source:
      type: object
      required: [id, name, description, url, date, licenceStatements]
      properties:
        id: { type: string, enum: [costs, members, votes, interests, postcodes] }
        name: { type: string, description: The publisher. }
        description: { type: string, description: What the app takes from it. }
        url: { type: string }
        date:
          $ref: '#/components/schemas/NullableDate'
          description: Publication date (costs, interests) or download date (members, votes).
        licenceStatements: { type: array, items: { type: string } }
    SourceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Source' } }

    MemberSummary:
      type: object
      description: Enough for an avatar and a list row. Party and seat are those of the year.
      required: [memberId, name, initials, portraitUrl, party, partyColour, constituency]
      properties:
        memberId: { $ref: '#/components/schemas/MemberId' }
        name: { type: string }
        initials: { type: string }
        portraitUrl: { type: [string, 'null'] }
        party: { type: string }
        partyColour: { $ref: '#/components/schemas/Colour' }
        constituency: { type: string }
    LookupItem:
      description: One membership, with its own dates, which can lie outside the year.
      allOf:
        - $ref: '#/components/schemas/MemberSummary'
        - $ref: '#/components/schemas/Period'
    Lookup:
      type: object
      required: [postcode, yearId, items, noSeatReason, currentMember]
      properties:
        postcode: { type: string, description: 'Normalised, as in SW1A 1AA.' }
        yearId: { $ref: '#/components/schemas/YearId' }
        items: { type: array, items: { $ref: '#/components/schemas/LookupItem' } }
        noSeatReason:
          type: [string, 'null']
          enum: [outside_seats, postcode_not_listed, seat_vacant, null]
          description: |
            Set when `items` is empty. `outside_seats`: the postcode lies outside every seat.
            `postcode_not_listed`: it is missing from our list for that year's boundaries (new, or
            not loaded). `seat_vacant`: its seat has no loaded member in that year.
        currentMember:
          description: Who holds the postcode's seat today, if that is someone not in `items`.
          oneOf: [{ $ref: '#/components/schemas/MemberSummary' }, { type: 'null' }]
    MemberSearchItem:
      allOf:
        - $ref: '#/components/schemas/MemberSummary'
        - type: object
          required: [isMember, servicePeriods]
          properties:
            isMember: { type: boolean, description: Sat in the year. }
            servicePeriods: { type: array, items: { $ref: '#/components/schemas/Period' } }
    MemberSearch:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberSearchItem' } }

    TableRow:
      allOf:
        - $ref: '#/components/schemas/MemberSummary'
        - type: object
          required:
            [
              partyAbbreviation,
              isPartYear,
              leftDuringYear,
              periods,
              hasAccommodationBudget,
              amountsPence,
              ranks,
              tieCounts,
            ]
          properties:
            partyAbbreviation: { type: string, description: 'As in Lab or SNP.' }
            isPartYear: { type: boolean }
            leftDuringYear: { type: boolean }
            periods:
              type: array
              description: The dates served within the year. Empty unless `isPartYear`.
              items: { $ref: '#/components/schemas/Period' }
            hasAccommodationBudget:
              type: boolean
              description: When false, the member is left out of the typical accommodation amount.
            amountsPence: { $ref: '#/components/schemas/ByMeasure' }
            ranks: { $ref: '#/components/schemas/ByMeasure' }
            tieCounts:
              $ref: '#/components/schemas/ByMeasure'
              description: Members with the same amount, this one included.
    PartyOverview:
      type: object
      required:
        [party, partyAbbreviation, partyColour, memberCount, fullYearMemberCount, typicalTotalPence]
      properties:
        party: { type: string }
        partyAbbreviation: { type: string }
        partyColour: { $ref: '#/components/schemas/Colour' }
        memberCount: { type: integer }
        fullYearMemberCount: { type: integer, description: The members behind the typical total. }
        typicalTotalPence: { type: [integer, 'null'] }
    NationalOverview:
      type: object
      required: [amountsPence, memberCount, nonMemberCount, nonMemberTotalPence]
      properties:
        amountsPence:
          $ref: '#/components/schemas/ByMeasure'
          description: The sum of every row of IPSA's annual file, former members included.
        memberCount: { type: integer, description: Members who sat and have published costs. }
        nonMemberCount: { type: integer, description: People with costs who did not sit. }
        nonMemberTotalPence: { type: integer, description: Their part of the total. }
    NationalTable:
      type: object
      required:
        [
          yearId,
          hasAnnualTotals,
          releaseDate,
          items,
          rankedMemberCount,
          typicalPence,
          typicalMemberCounts,
          overview,
          parties,
        ]
      properties:
        yearId: { $ref: '#/components/schemas/YearId' }
        hasAnnualTotals:
          { type: boolean, description: 'When false, every amount and rank is null.' }
        releaseDate: { $ref: '#/components/schemas/Date' }
        items: { type: array, items: { $ref: '#/components/schemas/TableRow' } }
        rankedMemberCount: { type: integer, description: The 651 of "6th of 651". }
        typicalPence:
          $ref: '#/components/schemas/ByMeasure'
          description: The typical full year, which is the median of the full-year members.
        typicalMemberCounts:
          $ref: '#/components/schemas/ByMeasure'
          description: The number of members behind each typical amount.
        overview:
          description: Null for a year in progress.
          oneOf: [{ $ref: '#/components/schemas/NationalOverview' }, { type: 'null' }]
        parties:
          type: array
          description: Every party of the table, largest first.
          items: { $ref: '#/components/schemas/PartyOverview' }

    CategoryTotal:
      type: object
      required:
        [
          category,
          amountPence,
          nationalRank,
          tieCount,
          rankedMemberCount,
          typicalPence,
          typicalMemberCount,
          budgetState,
          budgetPence,
          budgetReason,
          itemisedClaimCount,
          itemisedClaimsPence,
        ]
      properties:
        category: { $ref: '#/components/schemas/Category' }
        amountPence: { type: [integer, 'null'] }
        nationalRank: { type: [integer, 'null'] }
        tieCount:
          { type: [integer, 'null'], description: 'Members with this amount, this one included.' }
        rankedMemberCount: { type: integer, description: Members ranked in this category. }
        typicalPence: { type: [integer, 'null'] }
        typicalMemberCount: { type: integer }
        budgetState:
          type: string
          enum: [capped, uncapped, none, not_published]
          description: |
            `capped`: `budgetPence` is set. `uncapped`: no fixed budget. `none`: the member had no
            such budget. `not_published`: IPSA's file does not say.
        budgetPence: { type: [integer, 'null'] }
        budgetReason: { type: [string, 'null'], description: IPSA's own words. }
        itemisedClaimCount: { type: integer }
        itemisedClaimsPence: { type: integer, description: Can be above or below `amountPence`. }
    MemberProfile:
      type: object
      required:
        - id
        - name
        - initials
        - portraitUrl
        - party
        - partyColour
        - constituency
        - sourceUrl
        - parliamentUrl
        - servicePeriods
        - isCurrentMember
        - currentSeat
        - currentMember
        - yearId
        - hasAnnualTotals
        - releaseDate
        - annualTotalsDueDate
        - isMember
        - memberYearIds
        - periods
        - isPartYear
        - leftDuringYear
        - totalPence
        - totalRank
        - totalTieCount
        - rankedMemberCount
        - typicalTotalPence
        - fullYearMemberCount
        - categories
        - itemisedClaimCount
        - hasClaimRows
      properties:
        id: { $ref: '#/components/schemas/MemberId' }
        name: { type: string, description: The latest Commons name. }
        initials: { type: string }
        portraitUrl: { type: [string, 'null'] }
        party:
          { type: string, description: 'On their last day in the year, or the nearest day served.' }
        partyColour: { $ref: '#/components/schemas/Colour' }
        constituency: { type: string, description: On the same day as `party`. }
        sourceUrl: { type: string, description: The member's page on IPSA's site. }
        parliamentUrl: { type: string, description: The member's page on Parliament's site. }
        servicePeriods:
          type: array
          description: All Commons service, oldest first. A dissolution does not split a period.
          items: { $ref: '#/components/schemas/Period' }
        isCurrentMember: { type: boolean, description: Sits today. }
        currentSeat:
          description: The member's constituency and party today. Null for a former member.
          type: [object, 'null']
          required: [constituency, party]
          properties:
            constituency: { type: string }
            party: { type: string }
        currentMember:
          description: Who holds this member's seat today, if that is someone else.
          oneOf: [{ $ref: '#/components/schemas/MemberSummary' }, { type: 'null' }]
        yearId: { $ref: '#/components/schemas/YearId' }
        hasAnnualTotals:
          { type: boolean, description: 'When false, every amount and rank is null.' }
        releaseDate: { $ref: '#/components/schemas/Date' }
        annualTotalsDueDate: { $ref: '#/components/schemas/NullableDate' }
        isMember: { type: boolean, description: Sat in the year. }
        memberYearIds:
          type: array
          description: The loaded years in which they sat, newest first.
          items: { $ref: '#/components/schemas/YearId' }
        periods:
          type: array
          description: The dates served within the year. Empty for a non-member.
          items: { $ref: '#/components/schemas/Period' }
        isPartYear: { type: boolean }
        leftDuringYear: { type: boolean }
        totalPence:
          type: [integer, 'null']
          description: Null when nothing is published. A non-member can have one, without a rank.
        totalRank: { type: [integer, 'null'] }
        totalTieCount: { type: [integer, 'null'] }
        rankedMemberCount: { type: integer }
        typicalTotalPence: { type: [integer, 'null'] }
        fullYearMemberCount: { type: integer, description: The members behind the typical total. }
        categories:
          type: array
          description: Always all five, in the order of the Category enum.
          items: { $ref: '#/components/schemas/CategoryTotal' }
        itemisedClaimCount: { type: integer }
        hasClaimRows:
          type: boolean
          description: Any claim row, itemised or aggregate, is loaded for this member and year.
    TrendItem:
      type: object
      required:
        [
          yearId,
          isMember,
          isPartYear,
          leftDuringYear,
          periods,
          totalPence,
          medianPence,
          amountsPence,
          typicalPence,
        ]
      properties:
        yearId: { $ref: '#/components/schemas/YearId' }
        isMember: { type: boolean }
        isPartYear: { type: boolean }
        leftDuringYear: { type: boolean }
        periods: { type: array, items: { $ref: '#/components/schemas/Period' } }
        totalPence:
          type: [integer, 'null']
          description: 'Null is a gap: the member did not sit, or nothing is published.'
        medianPence: { type: [integer, 'null'], description: The typical full-year total. }
        amountsPence: { $ref: '#/components/schemas/ByMeasure' }
        typicalPence: { $ref: '#/components/schemas/ByMeasure' }
    Trend:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TrendItem' } }

    Claim:
      type: object
      required:
        [
          id,
          memberId,
          memberName,
          yearId,
          category,
          date,
          costType,
          description,
          shortDescription,
          supplier,
          amountPence,
          status,
          statusReason,
          published,
          reference,
          claimedPence,
          paidPence,
          notPaidPence,
          repaidPence,
          sourceUrl,
        ]
      properties:
        id: { $ref: '#/components/schemas/ClaimId' }
        memberId: { $ref: '#/components/schemas/MemberId' }
        memberName: { type: string }
        yearId: { $ref: '#/components/schemas/YearId' }
        category: { $ref: '#/components/schemas/Category' }
        date: { $ref: '#/components/schemas/Date', description: Can fall outside the year. }
        costType: { type: string }
        description: { type: [string, 'null'], description: '"[***]" is IPSA''s redaction.' }
        shortDescription:
          type: [string, 'null']
          description: IPSA's short label, such as Electricity. Can equal `description`.
        supplier: { type: [string, 'null'], description: IPSA's files have no supplier column. }
        amountPence: { type: integer, description: Paid minus repaid. }
        status: { $ref: '#/components/schemas/ClaimStatus' }
        statusReason: { type: [string, 'null'] }
        published: { type: boolean }
        reference: { type: [string, 'null'], description: IPSA's claim number. Not unique. }
        claimedPence: { type: integer }
        paidPence: { type: integer }
        notPaidPence: { type: integer }
        repaidPence: { type: integer }
        sourceUrl: { type: string, description: The member's page on IPSA's site. }
    ClaimList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Claim' } }
    ClaimMatches:
      type: object
      required: [claimCount, amountPence, searchedMemberCount]
      properties:
        claimCount: { type: integer }
        amountPence: { type: integer }
        searchedMemberCount:
          type: integer
          description: Members in scope with itemised claims loaded for the year, before filters.
    ClaimPage:
      type: object
      required: [items, nextCursor, matches]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Claim' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        matches:
          $ref: '#/components/schemas/ClaimMatches'
          description: Totals over all pages.
    CostTypeTotal:
      type: object
      required: [costType, claimCount, amountPence]
      properties:
        costType: { type: string }
        claimCount: { type: integer }
        amountPence: { type: integer }
    CostTypeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CostTypeTotal' } }
    YearlyAggregate:
      type: object
      description: A yearly total that IPSA publishes in place of itemised claims.
      required: [category, costType, qualifier, amountPence]
      properties:
        category: { $ref: '#/components/schemas/Category' }
        costType: { type: string }
        qualifier:
          type: [string, 'null']
          description: 'Whose travel it was: "MP", "Staff" or "Dependants". Otherwise null.'
        amountPence: { type: integer }
    ClaimSummary:
      type: object
      required: [hasClaimRows, itemisedClaimCount, itemisedClaimsPence, costTypes, aggregates]
      properties:
        hasClaimRows:
          type: boolean
          description: Any claim row of any category is loaded for this member and year.
        itemisedClaimCount: { type: integer }
        itemisedClaimsPence: { type: integer }
        costTypes:
          type: array
          description: The itemised claims by cost type, largest first.
          items: { $ref: '#/components/schemas/CostTypeTotal' }
        aggregates:
          type: array
          description: Largest first. Not counted in the itemised figures.
          items: { $ref: '#/components/schemas/YearlyAggregate' }

    Vote:
      type: object
      required: [divisionId, date, title, vote, isTeller, ayeCount, noCount, sourceUrl]
      properties:
        divisionId: { type: integer }
        date: { $ref: '#/components/schemas/Date' }
        title: { type: string }
        vote: { type: string, enum: [aye, 'no', both] }
        isTeller: { type: boolean }
        ayeCount: { type: integer, description: As declared in the House. }
        noCount: { type: integer }
        sourceUrl: { type: string, description: The official record of the division. }
    VotePage:
      type: object
      required: [items, nextCursor, emptyReason, coverage, sourceUrl]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Vote' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        emptyReason:
          type: [string, 'null']
          enum: [speaker, sinn_fein, not_loaded, outside_coverage, none_recorded, null]
          description: |
            Set when the member has no votes. `not_loaded`: no division is loaded.
            `outside_coverage`: no loaded division fell within their service.
        coverage:
          type: object
          description: The divisions that are loaded, for all members.
          required: [divisionCount, fromDate, toDate]
          properties:
            divisionCount: { type: integer }
            fromDate: { $ref: '#/components/schemas/NullableDate' }
            toDate: { $ref: '#/components/schemas/NullableDate' }
        sourceUrl: { type: string, description: The member's official voting record. }
    Interest:
      type: object
      required:
        [
          id,
          parentId,
          category,
          categoryNumber,
          summary,
          registeredDate,
          isPublishedDate,
          updatedDate,
          payerName,
          description,
          valuePence,
          paymentType,
          paymentRegularity,
          isPaymentDonated,
          hoursWorked,
          hoursPeriod,
          receivedDate,
          startDate,
          endDate,
        ]
      properties:
        id: { type: integer }
        parentId:
          { type: [integer, 'null'], description: 'For a payment, the item naming the payer.' }
        category: { type: string }
        summary: { type: string }
        registeredDate:
          $ref: '#/components/schemas/NullableDate'
          description: The published date when there is no registered date.
        isPublishedDate: { type: boolean, description: '`registeredDate` is the published date.' }
        categoryNumber: { type: string, description: "The register's number, as in 1.1." }
        updatedDate: { $ref: '#/components/schemas/NullableDate' }
        payerName: { type: [string, 'null'], description: 'The employer, payer or donors.' }
        description: { type: [string, 'null'], description: Detail that `summary` lacks. }
        valuePence:
          { type: [integer, 'null'], description: Per `paymentRegularity` if that is set. }
        paymentType: { type: [string, 'null'], description: Monetary or In kind. }
        paymentRegularity: { type: [string, 'null'], description: Such as Monthly. }
        isPaymentDonated: { type: boolean }
        hoursWorked: { type: [number, 'null'], description: Per `hoursPeriod` if that is set. }
        hoursPeriod: { type: [string, 'null'], description: Such as Weekly. }
        receivedDate: { $ref: '#/components/schemas/NullableDate' }
        startDate: { $ref: '#/components/schemas/NullableDate' }
        endDate: { $ref: '#/components/schemas/NullableDate' }
    InterestList:
      type: object
      required: [items, emptyReason, registerDate, loadedCategories, sourceUrl]
      properties:
        items:
          type: array
          description: In the register's category order, newest first; payments follow their parent.
          items: { $ref: '#/components/schemas/Interest' }
        emptyReason:
          type: [string, 'null']
          enum: [former_member, not_loaded, none_listed, null]
          description: |
            Set when `items` is empty. `former_member`: not in the current register. `not_loaded`:
            no loaded register covers them. `none_listed`: the loaded categories have no entry.
        registerDate: { $ref: '#/components/schemas/NullableDate' }
        loadedCategories:
          type: array
          description: The register's categories that are loaded. It has ten, numbered 1 to 10.
          items:
            type: object
            required: [number, name]
            properties:
              number: { type: string }
              name: { type: string }
        sourceUrl: { type: string, description: The member's official register page. }

    CrashReport:
      type: object
      additionalProperties: false
      required: [message, platform, appVersion]
      properties:
        message: { type: string, maxLength: 1000 }
        stack: { type: string, maxLength: 8000 }
        componentStack: { type: string, maxLength: 8000 }
        platform: { type: string, pattern: '^[a-z]{1,16}$' }
        appVersion: { type: string, pattern: '^[0-9A-Za-z.+-]{1,32}$' }

    Store: { type: string, enum: [apple, google] }
    Receipt:
      type: string
      description: Apple's signed transaction (JWS) or Google's purchase token.
      minLength: 1
      maxLength: 16384
    ReceiptStatus:
      type: string
      description: >-
        `recorded`: stored and linked, so the app may finish the transaction.
        `pending`: not paid yet. `awaiting_consumption`: spent, but Google Play still lists it as
        owned. `refunded`, `refused`: grants nothing. `sandbox_limit_reached`,
        `store_unavailable`: submit it again later.
      enum:
        - recorded
        - pending
        - awaiting_consumption
        - refunded
        - refused
        - sandbox_limit_reached
        - store_unavailable
    Entitlement:
      type: object
      required: [credits]
      properties:
        credits: { type: integer, minimum: 0 }
    ExportFormat: { type: string, enum: [png, pdf] }
    Draft:
      type: object
      required: [memberId, yearId, layout, theme, categories, claimIds, details]
      properties:
        memberId: { $ref: '#/components/schemas/MemberId' }
        yearId: { $ref: '#/components/schemas/YearId' }
        layout: { type: string, enum: [summary_card, category_bars, claim_list] }
        theme: { type: string, enum: [paper, slate, sand, mist] }
        categories:
          type: array
          uniqueItems: true
          maxItems: 5
          items: { $ref: '#/components/schemas/Category' }
        claimIds:
          type: array
          uniqueItems: true
          maxItems: 5
          items: { $ref: '#/components/schemas/ClaimId' }
        details:
          type: object
          required: [portrait, constituency, party, source]
          properties:
            portrait: { type: boolean }
            constituency: { type: boolean }
            party: { type: boolean }
            source: { type: boolean }
    Export:
      type: object
      required:
        [id, format, fileUrl, memberId, memberName, yearId, layout, altText, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        format: { $ref: '#/components/schemas/ExportFormat' }
        fileUrl:
          type: string
          description: Changes when a free repeat is rendered again.
        memberId: { type: integer }
        memberName: { type: string }
        yearId: { type: string }
        layout: { type: string, enum: [summary_card, category_bars, claim_list] }
        altText: { type: string }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
