{{define "result"}}
<section class="result" aria-label="Result">
  {{with .Summary}}
  <div class="card score-card">
    <div class="teams">
      <div class="team home"><span class="crest" aria-hidden="true">{{getTeamInitials .Home.Name}}</span>{{.Home.Name}}</div>
      <b {{if lt .SetsHome .SetsAway}}class="trailing"{{end}}>{{.SetsHome}}</b>
      <span class="label">{{if .IsFinal}}Final{{else}}Sets{{end}}</span>
      <b {{if lt .SetsAway .SetsHome}}class="trailing"{{end}}>{{.SetsAway}}</b>
      <div class="team away"><span class="crest" aria-hidden="true">{{getTeamInitials .Away.Name}}</span>{{.Away.Name}}</div>
    </div>
    <dl class="set-scores">
      {{range .Sets}}
      <div>
        <dt class="label">Set {{.SetNo}}</dt>
        <dd {{with .Winner}}data-winner="{{.}}"{{end}}><span>{{.PointsHome}}</span>–<span>{{.PointsAway}}</span></dd>
      </div>
      {{end}}
    </dl>
  </div>
  <p class="recap">{{range .Recap}}{{if .IsEmphasized}}<strong>{{.Text}}</strong>{{else}}{{.Text}}{{end}}{{end}}</p>
  {{end}}
  {{if .IsSideProvisional}}
  <p class="card note">The coach hasn’t confirmed which team is which, so the two sides may be swapped.</p>
  {{end}}
</section>
{{end}}

{{define "rallies"}}
{{$sets := groupBySet .}}
<aside class="rallies" aria-labelledby="rallies-heading">
  <div class="section-header">
    <h2 id="rallies-heading">Rallies</h2>
    <label class="switch">Skip downtime <input id="skip-downtime" type="checkbox" role="switch" /></label>
  </div>
  <div class="chips" role="radiogroup" aria-label="Set">
    {{range $setNo, $_ := $sets}}<label><input type="radio" name="set" value="{{$setNo}}" /><span>Set {{$setNo}}</span></label>{{end}}
  </div>
  {{range $setNo, $rallies := $sets}}
  <div class="set" data-set-no="{{$setNo}}" hidden>
    <div class="rally-line" aria-hidden="true">
      {{range $rallies}}<i {{with .Winner}}class="{{.}}"{{end}} style="flex-grow: {{getRallySeconds .}}"></i>{{end}}
    </div>
    <div class="rally-list">
      {{range $rallies}}
      <button class="rally" data-start-ms="{{.StartMs}}" data-end-ms="{{.EndMs}}" {{with .Winner}}data-winner="{{.}}"{{end}}>
        <b>{{.PointsHome}}</b> <b>{{.PointsAway}}</b>
        <span>{{.Title}} <small>{{getRallySeconds .}} s</small></span>
        <small>{{formatVideoTime .StartMs}}</small>
      </button>
      {{end}}
    </div>
  </div>
  {{end}}
</aside>
{{end}}

{{define "headToHead"}}
<section class="head-to-head">
  <div class="section-header">
    <h2>Head to head</h2>
    <p class="legend note"><span class="home">{{.TeamName}}</span> <span class="away">{{.Opponent}}</span></p>
  </div>
  <div class="card comparisons">
    {{range compareTeams .Summary}}
    <div class="comparison">
      <b {{if eq .Leader "away"}}class="trailing"{{end}}>{{.Home}}</b>
      <span class="note">{{.Label}}</span>
      <b {{if eq .Leader "home"}}class="trailing"{{end}}>{{.Away}}</b>
      <div class="bar"><i class="home" style="width: {{.HomePercent}}%"></i><i class="away"></i></div>
    </div>
    {{end}}
  </div>
  <p class="note">Counted automatically from the video.</p>
</section>
{{end}}
