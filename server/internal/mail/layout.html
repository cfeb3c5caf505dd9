<!doctype html>
{{/* Mail clients need tables and inline styles. */}}
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; background: #010914">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#010914">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; table-layout: fixed; overflow-wrap: break-word; font-family: Barlow, 'Helvetica Neue', Helvetica, Arial, sans-serif">
            <tr>
              <td style="padding: 0 8px 20px; color: #ffffff; font-size: 22px; font-style: italic; font-weight: 800">
                RALLYLINE<span style="color: #f5a623">&nbsp;&#9679;</span>
              </td>
            </tr>
            <tr>
              <td bgcolor="#0a1424" style="padding: 32px 24px; border: 1px solid #1a2d45; border-radius: 16px; background-image: linear-gradient(#062b57, #0a1424 200px)">
                <h1 style="margin: 0 0 12px; color: #ffffff; font-size: 26px; line-height: 32px">{{.Heading}}</h1>
                <p style="margin: 0; color: #c5d0dc; font-size: 16px; line-height: 24px">{{.Body}}</p>
                {{if .Details}}
                <div style="margin-top: 24px; padding: 4px 16px 16px; border: 1px solid #1a2d45; border-radius: 12px; background: #111d2e">
                  {{range .Details}}
                  <div style="margin-top: 12px; color: #8da0b8; font-size: 12px; font-weight: 600; letter-spacing: 1px; text-transform: uppercase">{{.Label}}</div>
                  <div style="color: #ffffff; font-size: 20px; font-weight: 700; line-height: 28px">{{.Value}}</div>
                  {{end}}
                </div>
                {{end}} {{with .Button}}
                <a href="{{.URL}}" style="display: block; margin-top: 24px; padding: 15px; border-radius: 12px; background: #1769e0; color: #ffffff; font-size: 17px; font-weight: 600; line-height: 22px; text-align: center; text-decoration: none">{{.Label}}</a>
                {{end}}
              </td>
            </tr>
            <tr>
              <td style="padding: 20px 8px 0; color: #8da0b8; font-size: 13px; line-height: 18px">{{.Footer}}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
