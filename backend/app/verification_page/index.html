{% set text = translations[language].verify -%}
{% set icon_paths = {
  "checking": "M12 4a8 8 0 1 0 8 8",
  "match": "m5 12.5 4.5 4.5L19 7.5",
  "noMatch": "M6.5 6.5l11 11m0-11-11 11",
} -%}
{% set warning_icon_path = "M12 5.5v8m0 5v.01" -%}
<!doctype html>
<html lang="{{ translations[language].locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ text.title }} · Vanproof</title>
    <link rel="icon" href="verify/assets/logo.svg">
    <link rel="stylesheet" href="verify/assets/theme.css">
    <link rel="stylesheet" href="verify/assets/page.css">
    <script type="module" src="verify/assets/page.js"></script>
  </head>
  <body>
    <header>
      <img src="verify/assets/logo.svg" alt="" width="40" height="40">
      Vanproof
    </header>

    <main>
      <h1>{{ text.title }}</h1>
      <p>{{ text.introduction }}</p>
      <noscript><p class="advice">{{ text.javascriptRequired }}</p></noscript>

      <div class="card drop-zone">
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <path d="M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8l-5-5v5h5M9 13h6m-6 3.5h4"/>
        </svg>
        <input id="file" type="file" accept=".pdf,application/pdf" aria-describedby="privacy"
               data-max-bytes="{{ max_file_bytes }}">
        <label for="file">{{ text.chooseFile }}</label>
        <p class="drop-hint">{{ text.dropHint }}</p>
        <p id="privacy">{{ text.privacy }}</p>
      </div>

      <div id="result" role="status"></div>

      <div class="explanations">
        <section>
          <h2>{{ text.provesTitle }}</h2>
          <p>{{ text.provesBody }}</p>
        </section>
        <section>
          <h2>{{ text.limitsTitle }}</h2>
          <p>{{ text.limitsBody }}</p>
        </section>
      </div>
    </main>

    <nav aria-label="{{ text.languageLabel }}">
      {% for code, translation in translations.items() %}
      <a href="?language={{ code }}" lang="{{ code }}" hreflang="{{ code }}"
         {% if code == language %}aria-current="page"{% endif %}>{{ translation.languageName }}</a>
      {% endfor %}
    </nav>

    {% for state, result in text.results.items() %}
    <template id="{{ state }}">
      <section class="card result" data-state="{{ state }}">
        <div class="result-heading">
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path d="{{ icon_paths.get(state, warning_icon_path) }}"/>
          </svg>
          <div>
            <h2>{{ result.title }}</h2>
            <p data-field="fileName"></p>
          </div>
        </div>
        <p>{{ result.body }}</p>
        {% if state == "match" %}
        <dl>
          <dt>{{ text.issuer }}</dt>
          <dd data-field="issuerEmail"></dd>
          <dt>{{ text.receivedAt }}</dt>
          <dd data-field="receivedAt"></dd>
          <dt>{{ text.fingerprint }}</dt>
          <dd data-field="fingerprint" class="fingerprint"></dd>
        </dl>
        <p class="advice">{{ text.issuerAdvice }}</p>
        {% endif %}
      </section>
    </template>
    {% endfor %}
  </body>
</html>
