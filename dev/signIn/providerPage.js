const PEOPLE = [
  { name: 'Ana', colour: '#B7A4FF' },
  { name: 'Mei', colour: '#F7A3C4' },
  { name: 'Zuri', colour: '#84DDB8' },
];

const STYLE = `
:root { color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif }
* { box-sizing: border-box; font: inherit; color: inherit }
body { max-width: 420px; margin: auto; padding: 32px 24px; background: light-dark(#F8F5F4, #0D0C12) }
h1 { margin: 0; font-size: 28px; font-weight: 800 }
p, small { color: light-dark(#625D73, #A5A1B5) }
small { display: block; font-size: 14px; font-weight: 400 }
form { display: grid; gap: 8px; margin-top: 20px }
button, input { min-height: 52px; padding: 8px 16px; border: 1px solid light-dark(#E7E2EA, #2C2A39);
  border-radius: 16px; background: light-dark(#FFF, #17161F) }
button { font-weight: 700; cursor: pointer }
.person { display: flex; align-items: center; gap: 12px; text-align: left }
.initial { display: grid; place-items: center; width: 40px; height: 40px; border-radius: 50%; color: #17122B }
.main { border: 0; background: light-dark(#6347D1, #B7A4FF); color: light-dark(#FFF, #17122B) }
.plain { border: 0; background: none }`;

function personButton({ name, colour }) {
  const email = `${name.toLowerCase()}@example.com`;
  return `<button class="person" name="email" value="${email}">
<span class="initial" style="background:${colour}" aria-hidden="true">${name[0]}</span>
<span>${name} <small>${email}</small></span></button>`;
}

export const providerPage = ({ refused } = {}) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test ID</title>
<style>${STYLE}</style>
<main>
<h1>Choose a test login</h1>
<p>Test ID stands in for Google while you develop Demilune. It asks for no password.</p>
<form method="post">${PEOPLE.map(personButton).join('')}</form>
<form method="post">
<label for="email">Or any address</label>
<input id="email" name="email" type="email" placeholder="you@example.com" required>
${refused ? '<small role="alert">Enter a whole address, such as you@example.com.</small>' : ''}
<button class="main">Continue</button>
<button class="plain" name="cancel" value="yes" formnovalidate>Cancel</button>
</form>
</main>
</html>`;
