@media (prefers-reduced-motion: no-preference) {
  .pulse {
    animation: pulse 0.8s ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
