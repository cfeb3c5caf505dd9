{{define "targetHead"}}
<style>
  :root {
    --page-width: 760px;
  }
  main {
    margin-block: auto;
    text-align: center;
  }
  footer {
    margin-top: 0;
  }
  .stat-card {
    width: 100%;
    height: auto;
    border-radius: 16px;
    outline: 1px solid var(--border);
    box-shadow: 0 24px 80px -20px #1769e080;
  }
</style>
{{end}}

{{define "content"}}
<h1><img class="stat-card" src="{{.GetMediaPath .ImageName}}" width="1200" height="720" alt="{{.Card.FormatText}}" /></h1>
<p class="note">Counted automatically from match video.</p>
{{end}}
