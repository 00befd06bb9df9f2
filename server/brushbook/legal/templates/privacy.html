{% extends "layout.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<p>Your quotes, invoices and customers are kept on your phone. We receive them only if you sign in and back up. Brushbook has no ads and no tracking, and we don't sell your data.</p>

<h2>What we store</h2>
<ul>
  <li><strong>Your e-mail address,</strong> to send you sign-in codes and find your backup. Our mail provider handles the address to deliver the code.</li>
  <li><strong>Your latest backup:</strong> business details, logo, rates, customers, quotes, invoices, payments, presets and terms. Each backup replaces the one before. We use it only to give it back to you.</li>
  <li><strong>A record of each signed-in phone,</strong> until you sign out or leave it unused for {{ idle_days }} days.</li>
  <li><strong>A scrambled form of your network address</strong> when you ask for a code, used for one hour to limit abuse.</li>
</ul>

<h2>Payments</h2>
<p>Apple or Google handles your Pro subscription. We never see your card details.</p>

<h2>Deleting your data</h2>
<p>In the app, open Settings, then Account and backup, then Delete account. Your account and backup are deleted at once and every phone is signed out. What is on your phone stays there until you remove the app.</p>
<p>If you no longer have the app, write to us from the address you signed in with and we'll delete the account for you.</p>
{% endblock %}
