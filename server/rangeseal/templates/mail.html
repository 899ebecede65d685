<!doctype html>
{#- Mail clients drop style sheets, so the theme's colors are inline. #}
<html lang="en-US">
  <body style="margin: 0; padding: 24px 12px; background: #f4f5fa; color: #141938; font: 15px/1.5 Montserrat, Helvetica, Arial, sans-serif">
    <div style="max-width: 560px; margin: auto; overflow: hidden; border: 1px solid #dde1ec; border-radius: 16px; background: #ffffff">
      <div style="padding: 16px 24px; background: #0f1428; color: #f5f7fc; font-size: 18px; font-weight: 600">RangeSeal</div>
      <div style="padding: 24px">
        <h1 style="margin: 0 0 12px; font-size: 20px">{{ content.subject }}</h1>
        {%- for paragraph in content.paragraphs %}
        <p style="margin: 0 0 12px; white-space: pre-line">{{ paragraph }}</p>
        {%- endfor %}
        {%- for section in content.sections %}
        <h2 style="margin: 20px 0 6px; font-size: 15px">{{ section.title }}</h2>
        <table style="width: 100%; border-collapse: collapse; font-size: 14px">
          {%- for name, detail in section.rows %}
          <tr style="border-top: 1px solid #dde1ec">
            <td style="padding: 8px 0">{{ name }}</td>
            <td style="padding: 8px 0; color: #55617a; text-align: right">{{ detail }}</td>
          </tr>
          {%- endfor %}
        </table>
        {%- endfor %}
        {%- if content.action %}
        <p style="margin: 24px 0 0">
          <a href="{{ content.action.url }}" style="display: inline-block; padding: 12px 20px; border-radius: 12px; background: #0f3460; color: #ffffff; font-weight: 600; text-decoration: none">{{ content.action.label }}</a>
        </p>
        {%- endif %}
        {%- if content.footnote %}
        <p style="margin: 24px 0 0; color: #55617a; font-size: 13px">{{ content.footnote }}</p>
        {%- endif %}
      </div>
    </div>
  </body>
</html>
