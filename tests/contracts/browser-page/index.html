<!doctype html>
<title>Audio services</title>
<script type="module" src="./main.ts"></script>
