{{define "targetHead"}}
<style>
  {{template "match.css"}}
  {{if .Match.Live}}{{template "live.css"}}{{else if .Match.Summary}}{{template "analysis.css"}}{{end}}
</style>
{{if eq .Match.Status "scheduled"}}<script type="module" src="/scripts/startTime.js"></script>{{end}}
{{if and .VideoName .Match.Live}}<script type="module" src="/scripts/live.js"></script>{{end}}
{{if and .VideoName .Match.Rallies}}<script type="module" src="/scripts/rallies.js"></script>{{end}}
{{end}}

{{define "content"}}
{{if not .VideoName}}
  {{if not .Match.Summary}}{{template "matchState" .Match}}{{end}}
{{else if .Match.Live}}
  {{template "liveStage" .}}
{{else}}
  <div class="stage">{{template "video" .}}</div>
{{end}}
<hgroup>
  <p class="label">{{if .Match.Live}}<span class="live-badge">Live</span>{{end}} {{.Match.Day}}</p>
  <h1>{{.Title}}</h1>
</hgroup>
{{with .Match}}
  {{if .Live}}
    <aside id="scoreboard" aria-label="Scoreboard" data-last-seq="{{.Live.LastSeq}}">{{template "scoreboard" .Live}}</aside>
  {{else if .Summary}}
    {{template "result" .}}
    {{if $.VideoName}}{{template "rallies" .Rallies}}{{end}}
    {{template "headToHead" .}}
  {{else if and $.VideoName (eq .Status "processing")}}
    <p class="card note">The score and the rallies will appear here once the match has been analyzed.</p>
  {{end}}
{{end}}
{{end}}

{{define "matchState"}}
<div class="stage state">
  {{template "illustration"}}
  {{if eq .Status "scheduled"}}
  <h2><time datetime="{{.StartsAt.Format `2006-01-02T15:04Z`}}">{{.Day}}</time></h2>
  <p>No video yet. The stream or the recording will appear here.</p>
  {{else if eq .Status "live"}}
  <h2>The stream is starting</h2>
  <p>The picture will appear here in a moment.</p>
  {{else if eq .Status "uploading" "processing"}}
  <h2>The video is on its way</h2>
  <p>It will appear here as soon as it’s ready.</p>
  {{else}}
  <h2>The video isn’t available</h2>
  <p>It will appear here if the team adds it again.</p>
  {{end}}
</div>
{{end}}
