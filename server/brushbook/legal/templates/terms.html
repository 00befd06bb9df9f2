{% extends "layout.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p>By using Brushbook you agree to these terms.</p>

<h2>Your documents</h2>
<p>What you write in Brushbook is yours. Check prices, taxes and wording before you send a document. The built-in presets and terms are starting points, not legal or tax advice.</p>

<h2>Brushbook Pro</h2>
<p>The free plan limits how many quotes and invoices you can create. Pro removes the limit. It is billed to your App Store or Google Play account at the price shown before you buy, and renews automatically unless you cancel at least 24 hours before the period ends. Cancel, or ask for a refund, in your store account. Deleting your Brushbook account doesn't cancel the subscription.</p>
<p>If Pro ends, you can still open, edit and share the documents you have.</p>

<h2>Backup</h2>
<p>Backup is optional and keeps your latest copy. Anyone who can read your e-mail can sign in to your account, so keep it secure. Keep your own copies of any records the law requires you to hold. The <a href="privacy">privacy policy</a> says what we store and how to have it deleted.</p>

<h2>Fair use and liability</h2>
<p>Don't use Brushbook to break the law or disrupt the service. It is provided as is. As far as the law allows, we aren't liable for lost business or indirect damage.</p>
{% endblock %}
