{{define "liveStage"}}
{{/* Segments cannot carry the camera's rotation. Turning the video would turn the browser's controls too, so it has its own. */}}
<div class="stage live">
  <video src="{{.GetMediaPath .VideoName}}" data-rotation="{{.Match.Live.Rotation}}" style="rotate: {{.Match.Live.Rotation}}deg"
    aria-label="{{.Title}}" autoplay muted playsinline></video>
  <p id="video-score" aria-label="Score in the video" hidden>
    <span class="home">{{.Match.TeamName}}</span><b></b><span class="away">{{.Match.Opponent}}</span>
  </p>
  <p id="interruption" class="stage-notice" role="status" {{if not .Match.Live.IsInterrupted}}hidden{{end}}>
    The camera has lost its signal. Waiting for it to return.
  </p>
  <p id="unsupported" class="stage-notice" hidden>
    This browser can’t play live video. Open the link in Safari, Chrome or Edge, or follow the score here.
  </p>
  <div class="live-controls">
    <button id="toggle-playback">Play</button>
    <button id="toggle-sound">Turn sound on</button>
    <button id="toggle-fullscreen">Full screen</button>
  </div>
</div>
{{end}}

{{define "scoreboard"}}
{{if .LastSeq}}
<div class="card score-card">
  <table>
    <tr class="label">
      <td>{{if .IsMatchComplete}}Final{{else}}Sets{{end}} {{.SetsHome}}–{{.SetsAway}}</td>
      {{range .Sets}}{{if ne .SetNo $.SetNo}}<th scope="col" aria-label="Set {{.SetNo}}">{{.SetNo}}</th>{{end}}{{end}}
      <th scope="col">Set {{.SetNo}}</th>
    </tr>
    <tr>
      <th scope="row">
        <div class="team home">
          <span class="crest" aria-hidden="true">{{getTeamInitials .TeamName}}</span>
          <span>{{.TeamName}} {{if isServing .Scoreboard "home"}}<small>Serving</small>{{end}}</span>
        </div>
      </th>
      {{range .Sets}}{{if ne .SetNo $.SetNo}}<td {{if lt .PointsHome .PointsAway}}class="trailing"{{end}}>{{.PointsHome}}</td>{{end}}{{end}}
      <td class="points">{{.PointsHome}}</td>
    </tr>
    <tr>
      <th scope="row">
        <div class="team away">
          <span class="crest" aria-hidden="true">{{getTeamInitials .Opponent}}</span>
          <span>{{.Opponent}} {{if isServing .Scoreboard "away"}}<small>Serving</small>{{end}}</span>
        </div>
      </th>
      {{range .Sets}}{{if ne .SetNo $.SetNo}}<td {{if lt .PointsAway .PointsHome}}class="trailing"{{end}}>{{.PointsAway}}</td>{{end}}{{end}}
      <td class="points">{{.PointsAway}}</td>
    </tr>
  </table>
</div>
{{with listRecentPoints .Scoreboard}}
<h2>Latest points</h2>
<ol class="recent-points">
  {{range .}}
  <li class="{{.Winner}}">
    {{$name := $.Opponent}}{{if eq .Winner "home"}}{{$name = $.TeamName}}{{end}}
    <small><abbr title="{{$name}}">{{getTeamInitials $name}}</abbr></small> {{.PointsHome}}–{{.PointsAway}}
  </li>
  {{end}}
</ol>
{{end}}
<p class="note">This score is live. The video runs about 30 seconds behind.</p>
<script id="points" type="application/json">{{.Points}}</script>
{{else}}
<p class="card note">The score will appear here as soon as someone at the court starts keeping it.</p>
{{end}}
{{end}}
