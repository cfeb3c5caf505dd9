{{define "targetHead"}}
<style>
  main {
    margin-block: auto;
  }
  footer {
    margin-top: 0;
  }
  .stage.portrait {
    width: min(100%, 70svh * 9 / 16);
    aspect-ratio: 9 / 16;
    margin-inline: auto;
    border-radius: 16px;
  }
  .portrait + hgroup {
    text-align: center;
  }
</style>
{{end}}

{{define "content"}}
{{if .VideoName}}
<div class="stage {{if .Reel.IsPortrait}}portrait{{end}}">{{template "video" .}}</div>
{{else}}
<div class="stage state">
  {{template "illustration"}}
  {{if .Reel.IsRendering}}
  <h2>This reel is being updated</h2>
  <p>It will appear here in a moment.</p>
  {{else}}
  <h2>This reel has no video right now</h2>
  <p>It will be back once its owner exports it again.</p>
  {{end}}
</div>
{{end}}
<hgroup>
  <p class="label">Highlight reel</p>
  <h1>{{.Title}}</h1>
  <p>{{.Description}}</p>
</hgroup>
{{end}}
