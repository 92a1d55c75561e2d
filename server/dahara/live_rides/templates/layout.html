<!doctype html>
<html lang="{{ language }}" dir="{{ texts.direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ texts.title }} · {{ texts.brand }}</title>
  <link rel="icon" href="assets/icon.svg">
  <link rel="stylesheet" href="assets/page.css">
  <script src="assets/page.js" defer></script>
  <noscript><meta http-equiv="refresh" content="30"></noscript>
</head>
<body>
  <header>
    <span class="brand"><img src="assets/icon.svg" alt="" width="32" height="32">{{ texts.brand }}</span>
    <a href="?lang={{ texts.other_language }}" lang="{{ texts.other_language }}">{{ texts.other_language_name }}</a>
  </header>
  <p id="disconnected" role="alert" hidden>{{ texts.disconnected }}</p>
  {% block main %}{% endblock %}
</body>
</html>
