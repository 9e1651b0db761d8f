const TONE_FREQUENCIES_HZ = [880, 1175, 880, 1175];
const TONE_DURATION_SECONDS = 0.25;

// A context stays suspended while the browser blocks autoplay, so its state says whether alerts are audible.
const audioContext = new AudioContext();
const enableSoundButton = document.getElementById("enable-sound");
const testSoundButton = document.getElementById("test-sound");
const pageTitle = document.title;

let lastAlertTime = 0;

function playAlertSound() {
  TONE_FREQUENCIES_HZ.forEach((frequency, index) => {
    const startTime = audioContext.currentTime + index * TONE_DURATION_SECONDS;
    const stopTime = startTime + TONE_DURATION_SECONDS;
    const oscillator = new OscillatorNode(audioContext, { frequency, type: "triangle" });
    const envelope = new GainNode(audioContext);
    envelope.gain.setValueAtTime(0.7, startTime).linearRampToValueAtTime(0, stopTime);
    oscillator.connect(envelope).connect(audioContext.destination);
    oscillator.start(startTime);
    oscillator.stop(stopTime);
  });
}

function renderSoundControl() {
  enableSoundButton.hidden = audioContext.state === "running";
  testSoundButton.hidden = !enableSoundButton.hidden;
}

function announceAlert() {
  const alertText = document.getElementById("inbox-alert-text")?.textContent;
  document.title = alertText ? `${alertText} · ${pageTitle}` : pageTitle;

  const alertTime = Date.parse(document.getElementById("inbox-alert").dataset.latestAt);
  if (alertTime > lastAlertTime) {
    lastAlertTime = alertTime;
    // A suspended context would queue the tones and play them all when it resumes.
    if (audioContext.state === "running") playAlertSound();
  }
}

renderSoundControl();
audioContext.addEventListener("statechange", renderSoundControl);
document.addEventListener("click", () => audioContext.resume());
enableSoundButton.addEventListener("click", playAlertSound);
testSoundButton.addEventListener("click", playAlertSound);
document.addEventListener("htmx:afterSettle", announceAlert);
