const INTERACTION_EVENTS = ['pointerdown', 'keydown', 'input'];
const RESUBMIT_DELAY_MILLISECONDS = 15000;

const form = document.querySelector('form');
const submitButton = form.querySelector('button');

// Link previews can run scripts, so only an interaction shows that a person opened the form.
function reportOpened() {
  INTERACTION_EVENTS.forEach(type =>
    window.removeEventListener(type, reportOpened),
  );
  navigator.sendBeacon(`${location.pathname}/opened${location.search}`);
}

function enableSubmit() {
  submitButton.removeAttribute('aria-disabled');
}

// A second submit would replace the response to the first with "Already received".
function preventRepeatedSubmit(event) {
  if (submitButton.hasAttribute('aria-disabled')) {
    event.preventDefault();
    return;
  }
  submitButton.setAttribute('aria-disabled', 'true');
  setTimeout(enableSubmit, RESUBMIT_DELAY_MILLISECONDS);
}

INTERACTION_EVENTS.forEach(type => window.addEventListener(type, reportOpened));
window.addEventListener('pageshow', enableSubmit);
form.addEventListener('submit', preventRepeatedSubmit);
