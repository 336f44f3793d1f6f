body {
  margin: 0;
  background: #f4f5f7;
  color: #111827;
  font:
    15px/1.45 system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  gap: 20px;
  padding: 16px 24px;
  background: linear-gradient(110deg, #0a3d62, #007c8c);
}
header > * {
  color: #fff;
}
h1 {
  margin: 0 auto 0 0;
  font-size: 20px;
}
h2 {
  margin: 0 0 12px;
  font-size: 18px;
}
h3,
p {
  margin: 0;
  font-size: inherit;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  align-items: start;
  gap: 0 16px;
  padding: 24px;
}
main a {
  color: #006b7a;
}
section {
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 14px;
  background: #fff;
}
section > p,
small {
  color: #5b6472;
}
article {
  padding: 12px 0;
  border-top: 1px solid #e5e7eb;
}
article form,
label {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 8px;
}
input,
select,
button {
  padding: 8px 12px;
  border: 1px solid #d1d5db;
  border-radius: 10px;
  background: #fff;
  font: inherit;
}
input {
  flex: 1;
  min-width: 0;
}
select {
  width: 160px;
  margin-left: auto;
}
button {
  color: #006b7a;
  font-weight: 600;
  cursor: pointer;
}
