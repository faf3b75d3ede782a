import { MenuButton } from './menuButton.js';
import { getUserName, signIn, signOut } from './session.js';

const MIN_TEMPERATURE = 12;
const MAX_TEMPERATURE = 28;

const menu = document.querySelector('nav');
let targetTemperature = 21.5;

function getGreeting() {
  const hour = new Date().getHours();
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

function renderSession() {
  const userName = getUserName();
  const greeting = document.getElementById('greeting');
  greeting.textContent = userName && `${getGreeting()}, ${userName}`;
  document.getElementById('sign-in').hidden = userName !== null;
  document.getElementById('dashboard').hidden = userName === null;
  menu.hidden = true;
}

function changeTemperature(step) {
  targetTemperature = Math.min(
    MAX_TEMPERATURE,
    Math.max(MIN_TEMPERATURE, targetTemperature + step),
  );
  const fraction =
    (targetTemperature - MIN_TEMPERATURE) / (MAX_TEMPERATURE - MIN_TEMPERATURE);
  const label = document.getElementById('target-temperature');
  label.textContent = `${targetTemperature.toFixed(1)}°`;
  document.getElementById('dial-arc').style.strokeDasharray = `${fraction} 2`;
}

customElements.define('menu-button', MenuButton);
document.querySelector('menu-button').addEventListener('toggle', () => {
  menu.hidden = !menu.hidden;
});

document.querySelector('form').addEventListener('submit', event => {
  event.preventDefault();
  signIn(event.target.elements.userName.value);
  renderSession();
});

document.getElementById('sign-out').addEventListener('click', () => {
  signOut();
  renderSession();
});

document.querySelectorAll('.tile').forEach(tile =>
  tile.addEventListener('click', () => {
    tile.ariaPressed = String(tile.ariaPressed !== 'true');
  }),
);

document
  .querySelectorAll('[data-step]')
  .forEach(button =>
    button.addEventListener('click', () =>
      changeTemperature(Number(button.dataset.step)),
    ),
  );

// The same server under another host name, for "Stay on this site".
const recipeLink = document.getElementById('recipe-link');
recipeLink.href = `http://localhost:${location.port}/sample/recipe.html`;

changeTemperature(0);
renderSession();
