{{/* What every share page has. The target's own file defines "content" and "targetHead". */}}

{{define "title"}}{{.Title}}{{end}}

{{define "head"}}
<meta name="robots" content="noindex, nofollow" />
<meta name="description" content="{{.Description}}" />
<meta property="og:description" content="{{.Description}}" />
<meta property="og:type" content="website" />
<meta property="og:url" content="{{.GetURL}}" />
{{if .ImageName}}
<meta property="og:image" content="{{.PublicURL}}{{.GetMediaPath .ImageName}}" />
<meta name="twitter:card" content="summary_large_image" />
{{else}}
<meta property="og:image" content="{{.PublicURL}}/assets/icon.jpg" />
<meta name="twitter:card" content="summary" />
{{end}}
<style>{{template "share.css"}}</style>
{{template "targetHead" .}}
<script id="status" type="module" src="/scripts/status.js" data-url="/shares/{{.Token}}/status" data-revision="{{.Revision}}"></script>
{{end}}

{{define "headerAction"}}
<a class="button secondary open-app" href="{{.GetAppURL}}">Open in the app</a>
{{end}}

{{define "video"}}
<video src="{{.GetMediaPath .VideoName}}" {{with .ImageName}}poster="{{$.GetMediaPath .}}"{{end}}
  aria-label="{{.Title}}" controls controlslist="nodownload" playsinline preload="metadata"></video>
{{end}}

{{define "illustration"}}
<img src="/assets/court-illustration.svg" width="390" height="260" alt="" />
{{end}}

{{define "footer"}}
<footer>
  <p>Shared with Rallyline. Only people who have the link can see this page.</p>
  {{with .App.AppStoreURL}}<a href="{{.}}">Get it for iPhone</a>{{end}}
  {{with .App.PlayStoreURL}}<a href="{{.}}">Get it for Android</a>{{end}}
</footer>
{{end}}
