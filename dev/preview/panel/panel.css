body {
  background: #e9ebef;
  color: #252233;
  font: 14px/20px Commissioner-Regular;
}

main {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

iframe {
  flex: none;
  border: 10px solid #14121d;
  border-radius: 52px;
  background: #f6f7f8;
  box-shadow: 0 20px 50px #25223340;
}

aside {
  flex: 0 1 612px;
  columns: 280px;
  column-gap: 12px;
}

h1 {
  margin: 12px 0 16px;
  font: 20px/26px Commissioner-Bold;
  column-span: all;
}

h2 {
  margin: 0;
  font: 15px/20px Commissioner-SemiBold;
}

section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
  break-inside: avoid;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

label,
p,
code {
  margin: 0;
  color: #646a76;
}

code {
  font-size: 12px;
  overflow-wrap: anywhere;
}

button,
input,
select {
  height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: #eef1f2;
  color: #252233;
  font: 13px Commissioner-Medium;
  cursor: pointer;
}

select {
  width: 136px;
}

button:hover {
  background: #dfe3e6;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
