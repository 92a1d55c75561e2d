{% extends "layout.html" %}
{% block main %}
<main data-final>
  <section class="card empty">
    <img src="assets/landscape.svg" alt="" width="360" height="180">
    <h1>{{ texts[status] }}</h1>
    <p>{{ texts[status ~ "_message"] }}</p>
  </section>
</main>
{% endblock %}
