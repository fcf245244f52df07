/* The web pages use the app's look. The values are those of mobile/styles/theme.js. */
@font-face {
  font-family: Jakarta;
  font-weight: 400;
  font-display: swap;
  src: url('medium.ttf');
}
@font-face {
  font-family: Jakarta;
  font-weight: 700;
  font-display: swap;
  src: url('bold.ttf');
}

:root {
  color-scheme: light dark;
  --header: linear-gradient(135deg, #087a55, #41606d);
  --background: #f0fdf4;
  --surface: #fff;
  --text: #14211b;
  --text-muted: #526770;
  --primary: #087a55;
  --on-primary: #fff;
  --danger: #c62838;
  --on-danger: #fff;
}
@media (prefers-color-scheme: dark) {
  :root {
    --header: linear-gradient(135deg, #0a4d38, #263a43);
    --background: #121715;
    --surface: #1e2623;
    --text: #e9f0ec;
    --text-muted: #a0b1aa;
    --primary: #34d399;
    --on-primary: #06281c;
    --danger: #f87171;
    --on-danger: #2b0a0d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.95rem/1.5 Jakarta,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main,
footer {
  padding-inline: max(16px, 50% - 15rem);
}
header {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 20px 48px;
  background: var(--header);
  color: #fff;
  text-align: center;
  text-wrap: balance;
}
main {
  display: grid;
  gap: 16px;
  margin-top: -24px;
  padding-block: 16px 8px;
  border-radius: 24px 24px 0 0;
  background: var(--background);
}
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding-bottom: 24px;
  font-size: 0.85rem;
}
footer a {
  padding: 12px;
  color: var(--text-muted);
}
h1 {
  /* Grows less than body text, so that words still fit at large text sizes. */
  font-size: calc(16px + 0.75rem);
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.05rem;
}
a {
  color: var(--primary);
}
main p {
  color: var(--text-muted);
}
form {
  display: grid;
  gap: 12px;
}
label {
  font-weight: 700;
}
input {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid #74908a;
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  justify-self: start;
  margin-bottom: 12px;
  font-size: 1.2rem;
  font-weight: 700;
}
.brand img {
  width: 36px;
  height: 36px;
  border-radius: 10px;
  box-shadow: 0 0 0 1px rgb(255 255 255 / 35%);
}
.illustration {
  width: 88px;
  height: 88px;
}
.photo {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 18px;
  object-fit: cover;
}
.card {
  display: grid;
  gap: 6px;
  padding: 16px;
  border-radius: 18px;
  background: var(--surface);
  box-shadow: 0 2px 10px rgb(20 60 40 / 7%);
}
.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 20px;
  border: 0;
  border-radius: 28px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  scale: 0.97;
}
.button.danger {
  background: var(--danger);
  color: var(--on-danger);
}
.button.plain {
  background: none;
  color: var(--primary);
}
.error {
  color: var(--danger);
  font-weight: 700;
}
