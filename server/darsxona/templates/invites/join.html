<!doctype html>
{%- set text = texts[locale or 'uz'] %}
{%- set title = course.title if course else text.errors[status][0] %}
<html lang="{{ locale or 'uz' }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ title }} · Darsxona</title>
    <link rel="icon" href="data:,">
    <meta property="og:site_name" content="{{ institution.name if institution else 'Darsxona' }}">
    <meta property="og:title" content="{{ title }}">
    {%- if course %}
    <meta property="og:description" content="{{ text.invitation }} · {{ course.teacher.full_name }}">
    {%- endif %}
    <style nonce="{{ nonce }}">
      :root { --brand: {{ institution.color if institution and institution.color else '#FFD700' }}; }
      {% include 'invites/join.css' %}
    </style>
  </head>
  <body>
    <main>
      {%- if course %}
      <nav>
        {%- for language, translation in texts.items() %}
        <a href="?lang={{ language }}" lang="{{ language }}"{% if language == locale %} aria-current="true"{% endif %}>{{ translation.language }}</a>
        {%- endfor %}
      </nav>
      {%- endif %}

      <header>
        {%- if institution and institution.logo_url %}
        <img class="logo" src="{{ institution.logo_url }}" alt="">
        {%- else %}
        <svg class="logo" viewBox="-6 -6 36 36" aria-hidden="true">
          <path d="M12 21V7m4 5 2 2 4-4M22 6V4a1 1 0 0 0-1-1h-5a4 4 0 0 0-4 4 4 4 0 0 0-4-4H3a1 1 0 0 0-1 1v13a1 1 0 0 0 1 1h6a3 3 0 0 1 3 3 3 3 0 0 1 3-3h6a1 1 0 0 0 1-1v-1.3"/>
        </svg>
        {%- endif %}
        <p>{{ institution.name if institution else 'Darsxona' }}</p>
      </header>

      {%- if course %}
      <section class="centered">
        <p class="secondary">{{ text.invitation }}</p>
        <h1>{{ course.title }}</h1>
        <p>{{ course.teacher.full_name }} · {{ course.teacher.specialty }}</p>
        <div class="code-panel">
          <p class="secondary">{{ text.code }}</p>
          <code>{{ course.invite_code }}</code>
        </div>
        <button type="button" data-copied-label="{{ text.copied }}" aria-live="polite" hidden>{{ text['copy'] }}</button>
      </section>
      <section>
        <h2>{{ text.instructions }}</h2>
        <ol>
          {%- for step in text.steps %}
          <li>{{ step }}</li>
          {%- endfor %}
        </ol>
      </section>
      <script nonce="{{ nonce }}">
        const button = document.querySelector('button');
        button.hidden = !navigator.clipboard;
        button.addEventListener('click', async () => {
          await navigator.clipboard.writeText(document.querySelector('code').textContent);
          button.textContent = button.dataset.copiedLabel;
        });
      </script>
      {%- else %}
      {%- for language, translation in texts.items() if not locale or language == locale %}
      <section class="centered" lang="{{ language }}">
        <h1>{{ translation.errors[status][0] }}</h1>
        <p class="secondary">{{ translation.errors[status][1] }}</p>
      </section>
      {%- endfor %}
      {%- endif %}
    </main>
  </body>
</html>
