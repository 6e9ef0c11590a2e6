{#- Tables and inline styles, because mail clients drop style sheets and flexbox. -#}
{%- set brand_color = (institution and institution.color) or "#FFD700" -%}
<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ title }}</title>
</head>
<body style="margin: 0; padding: 24px 16px; background: #FAFAF7; color: #1A1A2E; font-family: Onest, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; table-layout: fixed; background: #FFFFFF; border: 1px solid #E7E7EC; border-radius: 16px; overflow: hidden">
    <tr><td height="8" style="background: {{ brand_color }}"></td></tr>
    <tr>
      <td align="center" style="padding: 28px 24px">
        {%- if institution and institution.logo_url %}
        <img src="{{ institution.logo_url }}" alt="" style="display: block; max-width: 160px; max-height: 72px; margin-bottom: 12px">
        {%- endif %}
        <p style="margin: 0 0 24px; font-size: 20px; line-height: 26px; font-weight: 700; overflow-wrap: break-word">{{ institution.name if institution else "Darsxona" }}</p>
        <p style="margin: 0 0 8px; font-size: 15px; color: #62627A">{{ title }}</p>
        <p style="margin: 0 0 16px; padding: 14px 0; border-radius: 12px; background: #F2F2F4; font-size: 32px; font-weight: 700; letter-spacing: 6px">{{ code }}</p>
        <p style="margin: 0 0 16px; font-size: 15px; line-height: 21px">{{ instructions }}</p>
        <p style="margin: 0; font-size: 13px; line-height: 18px; color: #62627A">{{ disclaimer }}</p>
      </td>
    </tr>
  </table>
</body>
</html>
