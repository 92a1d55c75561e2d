{% set x, y = drawing.position %}
<svg class="map" viewBox="0 0 360 300" role="img" aria-label="{{ texts.map }}">
  <pattern id="grid" x="16" y="284" width="{{ drawing.scale_width / 2 }}" height="{{ drawing.scale_width / 2 }}" patternUnits="userSpaceOnUse">
    <path class="grid" d="M0,110V0H110"/>
  </pattern>
  <rect width="360" height="300" fill="url(#grid)"/>
  <path class="casing" d="{{ drawing.path }}"/>
  <path class="track" d="{{ drawing.path }}"/>
  {% if drawing.start %}
  <circle class="start" cx="{{ drawing.start[0] }}" cy="{{ drawing.start[1] }}" r="6"/>
  {% endif %}
  <circle class="halo" cx="{{ x }}" cy="{{ y }}" r="18"/>
  <circle class="position" cx="{{ x }}" cy="{{ y }}" r="8"/>
  <path class="scale" d="M16,279v5h{{ drawing.scale_width }}v-5"/>
  <text x="{{ 16 + drawing.scale_width / 2 }}" y="277">
    {{ texts.metres.format(drawing.scale_m) if drawing.scale_m < 1000 else texts.kilometres.format(drawing.scale_m // 1000) }}
  </text>
  <path class="north" d="M334,10l6,15l-6,-4l-6,4z"/>
  <text x="334" y="38">{{ texts.north }}</text>
</svg>
