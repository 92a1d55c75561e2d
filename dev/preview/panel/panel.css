body {
  margin: 0;
  background: #0f172a;
  color: #e2e8f0;
  font:
    14px/1.5 system-ui,
    sans-serif;
}

#root {
  display: flex;
  gap: 40px;
  justify-content: center;
  align-items: start;
  padding: 24px;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 68px);
  border: 10px solid #334155;
  border-radius: 44px;
  background: white;
}

aside {
  width: 320px;
}

h1 {
  margin: 0;
  color: #ffb800;
  font-size: 20px;
}

h2 {
  margin: 20px 0 6px;
  color: #94a3b8;
  font-size: 13px;
}

label,
button {
  display: block;
  margin: 6px 0;
  cursor: pointer;
}

button {
  padding: 6px 12px;
  border: 1px solid #475569;
  border-radius: 4px;
  background: #1e293b;
  color: inherit;
  font: inherit;
}

output {
  font: 700 24px monospace;
}

ul {
  margin: 0;
  padding-left: 18px;
  overflow-wrap: anywhere;
}
