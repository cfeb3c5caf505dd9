{{define "title"}}{{.Heading}}{{end}}

{{define "head"}}
<meta property="og:description" content="{{.Body}}" />
<style>
  main {
    display: grid;
    gap: 16px;
    max-width: 390px;
    margin: 3vh auto 0;
    text-align: center;
  }
  .illustration {
    width: 100%;
    height: auto;
    max-height: 30vh;
  }
  .summary {
    color: var(--text-secondary);
  }
  .code {
    font: 700 2rem/1.2 var(--condensed);
    letter-spacing: 4px;
    text-transform: uppercase;
    user-select: all;
  }
  .hint {
    color: var(--text-muted);
    font-size: 0.875rem;
  }
  .stores {
    display: grid;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    gap: 12px;
  }
</style>
{{end}}

{{define "content"}}
<img class="illustration" src="/assets/court-illustration.svg" width="390" height="260" alt="" />
<h1>{{.Heading}}</h1>
<p class="summary">{{.Body}}</p>
{{with .InviteCode}}
<div class="card">
  <div class="label">Invite code</div>
  <div class="code">{{slice . 0 4}} {{slice . 4}}</div>
</div>
{{end}}
{{if .AppURL}}
<a class="button" href="{{.AppURL}}">{{.ButtonLabel}}</a>
<p class="hint">Use the phone that has the Rallyline app.</p>
<div class="stores">
  {{with .App.AppStoreURL}}<a class="button secondary" href="{{.}}">Get it for iPhone</a>{{end}}
  {{with .App.PlayStoreURL}}<a class="button secondary" href="{{.}}">Get it for Android</a>{{end}}
</div>
{{end}}
{{end}}
