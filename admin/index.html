<!doctype html>
<!-- PLACEHOLDER -->
<title>Droplight editors</title>
