body {
  margin: 0;
  color-scheme: dark;
  background: #101415;
  color: #f5f7f7;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  padding: 16px;
}
iframe {
  height: min(844px, 100vh - 36px);
  border: 2px solid #394042;
  border-radius: 12px;
}
aside {
  display: grid;
  gap: 12px;
  width: 330px;
}
h1 {
  font-size: 20px;
}
h1,
p {
  margin: 0;
}
fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  border: 1px solid #394042;
  border-radius: 4px;
}
label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
}
button,
input,
select {
  padding: 6px;
  font: inherit;
}
[role='alert'] {
  color: #f0665c;
}
