{% extends "layout.html" %}
{% block main %}
{% set status = "overdue" if is_overdue else "stale" if is_stale else "live" %}
<main>
  <div class="heading">
    <h1>{{ texts.heading }} <bdi>{{ rider_name }}</bdi></h1>
    {% if track or is_overdue %}
    <span class="badge {{ status }}">{{ texts[status] }}</span>
    {% endif %}
  </div>

  {% if is_overdue %}
  <section class="notice overdue">
    <h2>{{ texts.overdue_title }} ({{ return_at | time }})</h2>
    <p>{{ texts.overdue_message }}</p>
    <div class="calls">
      <a href="tel:100">{{ texts.police }}</a>
      <a href="tel:101">{{ texts.ambulance }}</a>
    </div>
  </section>
  {% elif is_stale %}
  <p class="notice stale">{{ texts.stale_message }}</p>
  {% endif %}

  {% if track %}
  {% set lat, lng = "%.5f" | format(track.lat), "%.5f" | format(track.lng) %}
  <section class="card">
    {% include "map.html" %}
    <div class="coordinates">
      <h2>{{ texts.last_position }} · {{ track.located_at | time }}</h2>
      <p><bdi dir="ltr">{{ lat }}, {{ lng }}</bdi></p>
    </div>
  </section>
  <dl class="statistics">
    <div>
      <dt>{{ texts.updated }}</dt>
      {% if age_minutes < 1 %}
      <dd>{{ texts.now }}</dd>
      {% elif age_minutes < 120 %}
      <dd>{{ texts.minutes_ago.format(age_minutes) }}</dd>
      {% else %}
      <dd>{{ texts.hours_ago.format(age_minutes // 60) }}</dd>
      {% endif %}
    </div>
    <div><dt>{{ texts.accuracy }}</dt><dd>{{ texts.metres.format(track.accuracy_m | round | int) }}</dd></div>
    {% if return_at %}
    <div><dt>{{ texts.return_time }}</dt><dd>{{ return_at | time }}</dd></div>
    {% endif %}
  </dl>
  <a class="button" href="https://www.google.com/maps/search/?api=1&amp;query={{ lat }},{{ lng }}">{{ texts.open_maps }}</a>
  {% else %}
  <section class="card empty">
    <img src="assets/landscape.svg" alt="" width="360" height="180">
    <h2>{{ texts.waiting }}</h2>
    <p>{{ texts.waiting_message }}</p>
  </section>
  {% endif %}
  <p class="footnote">{{ texts.footer }}</p>
</main>
{% endblock %}
