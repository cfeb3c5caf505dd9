paths:
  /matches/{id}/playlists:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listPlaylists
      summary: List a match's playlists
      responses:
        '200':
          description: The saved playlists, newest first, then the ready-made ones that have clips.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: {type: array, items: {$ref: '#/components/schemas/Playlist'}}
                  nextCursor: {type: string, nullable: true}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createPlaylist
      summary: Save a playlist (staff)
      description: 409 `too_many_playlists` when the match has 50.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewPlaylist'}
      responses:
        '201':
          description: The playlist
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Playlist'}
        default: {$ref: '#/components/responses/Error'}
  /playlists/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updatePlaylist
      summary: Rename a saved playlist, or replace and reorder its rallies (staff)
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PlaylistUpdate'}
      responses:
        '200':
          description: The playlist
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Playlist'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deletePlaylist
      summary: Delete a saved playlist (staff)
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    Playlist:
      type: object
      x-go-type: highlight.Playlist
      x-go-type-import: {path: rallyline/server/internal/highlight}
      required: [id, matchId, kind, name, rallyIds, clips]
      properties:
        id: {type: string, format: uuid}
        matchId: {type: string, format: uuid}
        kind:
          type: string
          description: All but `saved` are ready-made. `allRallies` is the match without its downtime.
          enum: [saved, allRallies, kills, aces, blocks, longRallies]
        name: {type: string}
        rallyIds: {type: array, items: {type: string, format: uuid}}
        clips: {type: array, items: {$ref: '#/components/schemas/Moment'}}
    PlaylistName: {type: string, minLength: 1, maxLength: 80}
    PlaylistRallies:
      type: array
      minItems: 1
      maxItems: 400
      uniqueItems: true
      items: {type: string, format: uuid}
    NewPlaylist:
      type: object
      required: [name, rallyIds]
      properties:
        id: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/PlaylistName'}
        rallyIds: {$ref: '#/components/schemas/PlaylistRallies'}
    PlaylistUpdate:
      type: object
      properties:
        name: {$ref: '#/components/schemas/PlaylistName'}
        rallyIds: {$ref: '#/components/schemas/PlaylistRallies'}
